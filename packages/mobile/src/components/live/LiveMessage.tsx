import type { BallsLeft } from '@cricket/shared/training';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useObserved } from '../../hooks/useObserved';
import { useLive, useLiveFrame, useLiveLater } from '../../hooks/useRecording';
import { hiddenTime } from '../../services/background/instance';
import { repeat, systemClock } from '../../services/clock';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { countIn } from '../../services/recorder/types';
import { sensors as hub } from '../../services/sensors/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { selectRadio } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { useToast } from '../common';
import { useSettingsAction } from '../devices/RadioExplainer';
import { BoardAlert } from './BoardAlert';
import { BoardButton } from './BoardButton';
import { hiddenNotice, limitNotice, STORAGE_FULL, timeLimitNotice, type Trouble, troubleWith } from './liveNotices';
import { useSessionSensors } from './useSessionSensors';

const CHECK_TIME_EVERY_MS = 5000;

export function SaveFailure({ recordings }: { recordings: readonly Recording[] }) {
    // Another failure leaves this showing.
    const retry = (recording: Recording) =>
        void (recording.state.get().status === 'stopped' ? recorder.keep(recording.id).catch(() => {}) : recording.save());
    return (
        <BoardAlert tone="bad" text="Could not save. Free some storage and keep the app open.">
            <BoardButton kind="quiet" icon="refresh" label="Retry" onPress={() => recordings.forEach(retry)} />
        </BoardAlert>
    );
}

/** Why sensors are silent, with the one button that can mend it. */
export function SensorTrouble({ trouble: { text, remedy, sensors } }: { trouble: Trouble }) {
    const signedIn = useAppSelector((state) => Boolean(selectProfile(state)));
    const settings = useSettingsAction(useAppSelector(selectRadio));
    const { show } = useToast();
    // In a browser Reconnect opens the chooser, which may refuse.
    useFocusEffect(useCallback(() => hub.notices.subscribe((message) => show({ tone: 'error', message })), [show]));
    const button = {
        settings: settings && { ...settings, icon: 'cog' },
        reconnect: { label: 'Reconnect', icon: 'bluetooth-connect', onPress: () => sensors.forEach(({ id }) => hub.connect(id)) },
        devices: signedIn && { label: 'Devices', icon: 'bluetooth', onPress: () => router.push('/devices') },
    }[remedy];
    return <BoardAlert text={text}>{button ? <BoardButton kind="quiet" {...button} /> : null}</BoardAlert>;
}

interface StandingProps {
    /** In a net, the one that began first. */
    recording: Recording;
    storageFull: boolean;
    limit?: string | null;
}

/** The most pressing of the notices that leave the recording running. */
export function StandingNotice({ recording, storageFull, limit }: StandingProps) {
    const missedMs = useObserved(hiddenTime.gap)?.silentMs;
    const everyFewSeconds = useCallback((check: () => void) => repeat(systemClock, CHECK_TIME_EVERY_MS, check), []);
    const timeLimit = useSyncExternalStore(everyFewSeconds, () => timeLimitNotice(recording.timeMs));
    if (missedMs) {
        return (
            <BoardAlert text={hiddenNotice(missedMs)}>
                <BoardButton kind="quiet" label="OK" onPress={() => hiddenTime.dismiss()} />
            </BoardAlert>
        );
    }
    if (timeLimit) return <BoardAlert text={timeLimit} />;
    if (limit) return <BoardAlert tone="bad" text={limit} />;
    return storageFull ? <BoardAlert text={STORAGE_FULL} /> : null;
}

/** One row under the chart, for whatever most needs the user's attention. */
export function LiveMessage({ recording, left }: { recording: Recording; left: BallsLeft | null }) {
    const { status, saveFailed, details } = useLiveFrame(recording);
    const storageFull = useLive(recording, (live) => live.samplesGivenUp);
    const limit = useLiveLater(recording, (live) => (details.type === 'bowling' ? limitNotice(countIn(live), left) : null));
    const trouble = troubleWith(useSessionSensors(recording), useAppSelector(selectRadio), status === 'waiting');

    if (saveFailed) return <SaveFailure recordings={[recording]} />;
    if (trouble) return <SensorTrouble trouble={trouble} />;
    return <StandingNotice recording={recording} storageFull={storageFull} limit={limit} />;
}
