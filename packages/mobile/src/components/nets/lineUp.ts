import type { RosterPlayer, SessionType } from '@cricket/shared/contract';
import type { NetPlayer } from '../../services/recorder/types';
import type { Sensor } from '../../services/sensors/sensorFeed';

/** A player's place in a net, before they start. */
export type Place = Omit<NetPlayer, 'label'>;

type Holder = Pick<Place, 'deviceIds'>;

export const isInUse = ({ status }: Sensor): boolean => status !== 'available';

export function freeSensors(sensors: readonly Sensor[], holders: readonly Holder[]): Sensor[] {
    return sensors.filter((sensor) => isInUse(sensor) && !holders.some(({ deviceIds }) => deviceIds.includes(sensor.id)));
}

/** A new player does what they did last time, and gets a free sensor: one on a bat to bat, and one on an arm to bowl. */
export function newPlace(player: RosterPlayer, free: readonly Sensor[]): Place {
    const type: SessionType = player.lastSessionType ?? (player.primarySkill === 'batting' ? 'batting' : 'bowling');
    const sensor = free.find(({ mount }) => (mount === 'bat') === (type === 'batting')) ?? free.at(0);
    return { playerId: player.id, playerName: player.displayName, type, deviceIds: sensor ? [sensor.id] : [] };
}

export const toggled = (ids: readonly string[], id: string): string[] =>
    ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** Replaces a player's place. Any sensor that it names is taken from the others. */
export const withPlace = (lineUp: readonly Place[], place: Place): Place[] =>
    lineUp.map((other) =>
        other.playerId === place.playerId
            ? place
            : { ...other, deviceIds: other.deviceIds.filter((id) => !place.deviceIds.includes(id)) }
    );
