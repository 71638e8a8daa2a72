import type { LiveSensor } from '../../services/recorder/types';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';

/** The sensors in use, and any that has taken part and was disconnected since. */
export function useSessionSensors(members: readonly LiveSensor[]): Sensor[] {
    return useAppSelector(selectSensors).filter(
        ({ id, status }) => status !== 'available' || members.some(({ deviceId }) => deviceId === id)
    );
}
