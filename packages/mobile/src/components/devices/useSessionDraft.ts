import type { SessionType } from '@cricket/shared/contract';
import { useRef, useState } from 'react';
import { useStartSession } from '../../hooks/useStartSession';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { selectProfile } from '../../state/account/accountSlice';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { selectHasConnectedSensor } from '../../state/sensors/sensorsSlice';
import { draftChanged, draftCleared, selectSessionDraft, type SessionDraft } from '../../state/sessionDraft/sessionDraftSlice';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { useToast } from '../common';

/** The next session's choices with their defaults filled in, and the way to start it. */
export function useSessionDraft() {
    const dispatch = useAppDispatch();
    const toast = useToast();
    const startSession = useStartSession();
    const draft = useAppSelector(selectSessionDraft);
    const profile = useAppSelector(selectProfile);
    const hasSensor = useAppSelector(selectHasConnectedSensor);
    const recording = useAppSelector(selectIsRecording);
    const [starting, setStarting] = useState(false);
    const startInFlight = useRef(false);

    const isCoach = profile?.role === 'coach';
    const roster = useTodaysRoster({ skip: !isCoach }).data ?? [];
    const player = isCoach ? roster.find(({ id }) => id === draft.playerId) : profile;
    const lastSession = useSessionsQuery({ playerId: player?.id, limit: 1 }, { skip: !player }).currentData?.[0];
    const type: SessionType = draft.type ?? lastSession?.type ?? (player?.primarySkill === 'bowling' ? 'bowling' : 'batting');

    const start = async (label = draft.label) => {
        if (!player || startInFlight.current) return;
        startInFlight.current = true;
        setStarting(true);
        try {
            await startSession({ type, label: label.trim(), playerId: player.id, playerName: player.displayName });
            dispatch(draftCleared());
        } catch {
            toast.show({
                tone: 'error',
                message: 'The session could not start. Check that the phone has free space and try again.',
            });
        } finally {
            startInFlight.current = false;
            setStarting(false);
        }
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
