import { selectIsRecording } from '../state/recording/recordingSlice';
import { selectHasConnectedSensor } from '../state/sensors/sensorsSlice';
import { useAppSelector } from '../state/store';

/** Where "Start session" leads: back to a running recording, to setup once a sensor is connected, else to Devices. */
export function useNextSessionRoute() {
    const recording = useAppSelector(selectIsRecording);
    const connected = useAppSelector(selectHasConnectedSensor);
    if (recording) return '/session/live';
    return connected ? '/session/setup' : '/devices';
}
