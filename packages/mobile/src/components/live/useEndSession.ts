import { useState } from 'react';
import type { RecordingDetails } from '../../db/recordingTypes';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { recorder } from '../../services/recorder/instance';
import { useAttempt, useConfirm } from '../common';
import { countOf, TYPE_WORDS } from '../history/sessionText';

const totalsNow = () => recorder.state.get().live?.totals ?? { eventCount: 0, softCount: 0 };

export type EndController = ReturnType<typeof useEndSession>;

/** From the tap on End until the recording is kept or discarded. It goes on recording until End is confirmed. */
export function useEndSession(details: RecordingDetails) {
    const confirm = useConfirm();
    const discarding = useAttempt('recorder', { what: 'The session could not be discarded.' });
    const changing = useAttempt('recorder', { what: 'The player could not be changed.' });
    const [asking, setAsking] = useState(false);
    const forAnother = details.playerId !== details.ownerId;
    const { data: roster = [] } = useTodaysRoster({ skip: !forAnother });
    const discardNow = () => discarding.attempt(() => recorder.discard());

    const end = async () => {
        setAsking(false);
        recorder.stop();
        // Stopping closes a swing that was still open, so the count is read afresh.
        const { eventCount, softCount } = totalsNow();
        const unwanted =
            eventCount + softCount === 0 &&
            (await confirm({
                title: 'Discard or keep?',
                message: `No ${TYPE_WORDS[details.type].many} were counted in this session.`,
                confirmLabel: 'Discard',
                cancelLabel: 'Keep',
                destructive: true,
            }));
        // A failure to keep shows on the screen, with Retry.
        await (unwanted ? discardNow() : recorder.keep().catch(() => {}));
    };

    const discard = async () => {
        setAsking(false);
        const sure = await confirm({
            title: 'Discard this session?',
            message: `${details.playerName} will not get it, and its ${countOf(details.type, totalsNow().eventCount)} cannot be recovered.`,
            confirmLabel: 'Discard',
            destructive: true,
        });
        if (sure) await discardNow();
    };

    const changePlayer = (playerId: string) => {
        const player = roster.find(({ id }) => id === playerId);
        if (player) void changing.attempt(() => recorder.changePlayer(player.id, player.displayName));
    };

    return { asking, forAnother, roster, ask: () => setAsking(true), cancel: () => setAsking(false), end, discard, changePlayer };
}
