import { LIMITS, type Mount } from '@cricket/shared/contract';
import type { RecordingSensor } from '../../db/recordingTypes';
import type { Sensor } from '../sensors/sensorFeed';
import type { LiveSensor } from './types';

type Joiner = LiveSensor & Pick<RecordingSensor, 'counterOffset'>;

interface Member extends Joiner {
    /** `away` was disconnected or moved by the user, which is no loss of signal. */
    presence: 'present' | 'lost' | 'away';
    lostMs: number;
    /** Its last packet, or the time up to which its silence has been counted. */
    accountedToMs: number;
}

export interface RosterChanges {
    lost: Mount[];
    back: Mount[];
}

/** The sensors that have taken part in a session. One that is moved to another mount joins again under a new key. */
export class SensorRoster {
    /** Replaced only when a sensor joins. */
    list: readonly LiveSensor[] = [];
    /** The last packet from any sensor. */
    lastHeardMs: number;

    private readonly members: Member[] = [];
    private readonly presentByDevice = new Map<string, Member>();

    constructor(
        stored: readonly RecordingSensor[],
        nowMs: number,
        private readonly onJoin: (sensor: Joiner) => void
    ) {
        this.lastHeardMs = nowMs;
        for (const { lostSec, away, ...sensor } of stored) {
            this.join({ ...sensor, presence: away ? 'away' : 'present', lostMs: lostSec * 1000, accountedToMs: nowMs });
        }
    }

    get presentCount(): number {
        return this.presentByDevice.size;
    }

    /** Notes a packet, and returns the key of its sensor if that is taking part. */
    heard(deviceId: string, atMs: number): string | undefined {
        const member = this.presentByDevice.get(deviceId);
        if (!member) return undefined;
        if (atMs > member.accountedToMs) member.accountedToMs = atMs;
        this.lastHeardMs = atMs;
        return member.sensorId;
    }

    update(sensors: readonly Sensor[], nowMs: number): RosterChanges {
        for (const sensor of sensors) if (sensor.status === 'connected') this.admit(sensor, nowMs);
        const changes: RosterChanges = { lost: [], back: [] };
        this.presentByDevice.clear();
        for (const member of this.members) {
            const status = sensors.find(({ id, mount }) => id === member.deviceId && mount === member.mount)?.status;
            if (status === 'connected') {
                if (member.presence === 'lost') changes.back.push(member.mount);
                if (member.presence !== 'present') member.accountedToMs = nowMs;
                member.presence = 'present';
                this.presentByDevice.set(member.deviceId, member);
            } else if (status === undefined || status === 'available') {
                member.presence = 'away';
            } else if (member.presence === 'present') {
                member.presence = 'lost';
                changes.lost.push(member.mount);
            }
        }
        return changes;
    }

    /** Adds up each lost sensor's silence, from its last packet on. Nothing is missed while the user has paused. */
    countSilence(nowMs: number, userPaused: boolean): void {
        for (const member of this.members) {
            if (!userPaused && member.presence !== 'lost') continue;
            if (!userPaused) member.lostMs += Math.max(0, nowMs - member.accountedToMs);
            member.accountedToMs = nowMs;
        }
    }

    toStored(): RecordingSensor[] {
        return this.members.map(({ sensorId, deviceId, mount, lostMs, presence }) => ({
            sensorId,
            deviceId,
            mount,
            lostSec: Math.round(Math.min(lostMs, LIMITS.sessionMs) / 1000),
            away: presence === 'away',
        }));
    }

    private admit({ id: deviceId, mount }: Sensor, nowMs: number): void {
        const onMount = this.members.filter((member) => member.mount === mount);
        if (onMount.some((member) => member.deviceId === deviceId) || this.members.length >= LIMITS.sessionSensors) return;
        const sensorId = onMount.length ? `${mount}-${onMount.length + 1}` : mount;
        this.join({ sensorId, deviceId, mount, presence: 'away', lostMs: 0, accountedToMs: nowMs });
    }

    private join(member: Member): void {
        const { sensorId, deviceId, mount } = member;
        this.list = [...this.list, { sensorId, deviceId, mount }];
        this.members.push(member);
        this.onJoin(member);
    }
}
