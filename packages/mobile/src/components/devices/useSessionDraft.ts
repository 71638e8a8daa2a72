import { cleanText, type SessionType } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { recorder } from '../../services/recorder/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { selectHasConnectedSensor } from '../../state/sensors/sensorsSlice';
import { draftChanged, draftCleared, selectSessionDraft, type SessionDraft } from '../../state/sessionDraft/sessionDraftSlice';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { useAttempt } from '../common';

/** The next session's choices with their defaults filled in, and the way to start it. */
export function useSessionDraft() {
    const dispatch = useAppDispatch();
    const { attempt, busy: starting } = useAttempt('start', { what: 'The session could not start.' });
    const draft = useAppSelector(selectSessionDraft);
    const profile = useAppSelector(selectProfile);
    const hasSensor = useAppSelector(selectHasConnectedSensor);
    const recording = useAppSelector(selectIsRecording);

    const isCoach = profile?.role === 'coach';
    const roster = useTodaysRoster({ skip: !isCoach }).data ?? [];
    const player = isCoach ? roster.find(({ id }) => id === draft.playerId) : profile;
    const lastSession = useSessionsQuery({ playerId: player?.id, limit: 1 }, { skip: !player }).currentData?.[0];
    const type: SessionType = draft.type ?? lastSession?.type ?? (player?.primarySkill === 'bowling' ? 'bowling' : 'batting');

    const start = async (label = draft.label) => {
        if (!player) return;
        await attempt(async () => {
            await recorder.start({ type, label: cleanText(label), playerId: player.id, playerName: player.displayName });
            // Live takes this screen's place, unless it is already underneath.
            router.dismissTo('/session/live');
            // A coach's type and label carry on to the next player.
            dispatch(isCoach ? draftChanged({ type, label }) : draftCleared());
        });
    };

    return {
        type,
        label: draft.label,
        isCoach,
        roster,
        playerId: player?.id ?? null,
        hasSensor,
        recording,
        starting,
        canStart: hasSensor && Boolean(player),
        change: (change: Partial<SessionDraft>) => dispatch(draftChanged(change)),
        start,
    };
}

export type DraftController = ReturnType<typeof useSessionDraft>;
