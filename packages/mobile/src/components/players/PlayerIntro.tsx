import type { RosterPlayer } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { draftChanged } from '../../state/sessionDraft/sessionDraftSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { ActionButton, Hint, Section } from '../common';
import { PlayingStyle } from '../profile/PlayingStyle';
import { HandOverButton } from './HandOverButton';

/** The top of a coach's page for one player. */
export function PlayerIntro({ player }: { player: RosterPlayer }) {
    const dispatch = useAppDispatch();
    const recording = useAppSelector(selectIsRecording);
    const nextRoute = useNextSessionRoute();

    const record = () => {
        dispatch(draftChanged({ playerId: player.id, type: null }));
        router.navigate(nextRoute);
    };

    return (
        <Section>
            <PlayingStyle of={player} />
            <Hint>{player.managed ? 'No account of their own: you keep their record.' : 'Open a session to add a note.'}</Hint>
            <ActionButton kind="tonal" icon="play" disabled={recording} onPress={record}>
                Record for this player
            </ActionButton>
            {player.managed ? <HandOverButton player={player} /> : null}
        </Section>
    );
}
