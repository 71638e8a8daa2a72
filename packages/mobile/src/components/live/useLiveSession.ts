import { useRouter } from 'expo-router';
import { announcer, recorder } from '../../services/recorder/instance';
import type { LiveSession } from '../../services/recorder/types';
import { sensors } from '../../services/sensors/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { selectMuted } from '../../state/recording/recordingSlice';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { toggledStatus } from '../summary/eventRules';

export type LiveController = ReturnType<typeof useLiveSession>;

export function useLiveSession(live: LiveSession) {
    const router = useRouter();
    const profile = useAppSelector(selectProfile);
    const muted = useAppSelector(selectMuted);
    const inUse = useAppSelector(selectSensors).filter(
        ({ id, status }) => status !== 'available' || live.sensors.some(({ deviceId }) => deviceId === id)
    );
    const unreachable = inUse.filter(({ status, retrying }) => status === 'lost' && !retrying);

    return {
        live,
        // The announcer still has the user's units if their sign-in expires mid-session.
        units: profile?.units ?? announcer.units,
        muted,
        sensors: inUse,
        unreachable,
        leave: profile ? () => router.dismissTo('/') : undefined,
        openDevices: profile ? () => router.push('/devices') : undefined,
        toggleMute: () => announcer.setMuted(!muted),
        togglePause: () => (live.status === 'paused' ? recorder.resume() : recorder.pause()),
        reconnect: () => unreachable.forEach(({ id }) => sensors.reconnect(id)),
        // Another failure leaves `saveFailed` showing.
        retrySave: () => void (live.status === 'stopped' ? recorder.keep().catch(() => {}) : recorder.save()),
        toggleLastEvent: () => {
            const event = live.correctable;
            if (event) recorder.correct(event.id, toggledStatus(event));
        },
    };
}
