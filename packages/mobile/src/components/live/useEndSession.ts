import { useState } from 'react';
import { useLive } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { useAttempt, useConfirm } from '../common';
import { countOf, TYPE_WORDS } from '../history/sessionText';

export type EndController = ReturnType<typeof useEndSession>;

/** From the tap on End until the recording is kept or discarded. It goes on recording until End is confirmed. */
export function useEndSession(recording: Recording) {
    const details = useLive(recording, (live) => live.details);
    const confirm = useConfirm();
    const discarding = useAttempt('recorder', { what: 'The session could not be discarded.' });
    const [asking, setAsking] = useState(false);
    const forAnother = details.playerId !== details.ownerId;
    const discardNow = () => discarding.attempt(() => recorder.discard(recording.id));

    const end = async () => {
        setAsking(false);
        recording.stop();
        // Stopping closes a swing that was still open, so the count is read afresh.
        const { totals, addedBalls, sensors } = recording.state.get();
        const unwanted =
            sensors.length > 0 &&
            totals.eventCount + totals.softCount + addedBalls === 0 &&
            (await confirm({
                title: 'Discard or keep?',
                message: `No ${TYPE_WORDS[details.type].many} were counted in this session.`,
                confirmLabel: 'Discard',
                cancelLabel: 'Keep',
                destructive: true,
            }));
        // A failure to keep shows on the screen, with Retry.
        await (unwanted ? discardNow() : recorder.keep(recording.id).catch(() => {}));
    };

    const discard = async () => {
        setAsking(false);
        const { totals, addedBalls } = recording.state.get();
        const sure = await confirm({
            title: 'Discard this session?',
            message: `${details.playerName} will not get it, and its ${countOf(details.type, totals.eventCount + addedBalls)} cannot be recovered.`,
            confirmLabel: 'Discard',
            destructive: true,
        });
        if (sure) await discardNow();
    };

    return { asking, forAnother, ask: () => setAsking(true), cancel: () => setAsking(false), end, discard };
}
