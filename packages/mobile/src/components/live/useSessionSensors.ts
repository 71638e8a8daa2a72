import { useLive } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';

/** In a net, the sensors that the player was given. Otherwise those in use, and any that took part and was disconnected since. */
export function useSessionSensors(recording: Recording): Sensor[] {
    const given = useLive(recording, (live) => live.deviceIds);
    const members = useLive(recording, (live) => live.sensors);
    return useAppSelector(selectSensors).filter(({ id, status }) =>
        given ? given.includes(id) : status !== 'available' || members.some(({ deviceId }) => deviceId === id)
    );
}
