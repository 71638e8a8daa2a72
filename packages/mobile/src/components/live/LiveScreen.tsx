import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useRecorder } from '../../hooks/useRecording';
import { NetBoard } from '../nets/NetBoard';
import { Board } from './Board';
import { LIVE_PATH, summaryRoute } from './liveRoutes';

export function LiveScreen() {
    const router = useRouter();
    const state = useRecorder();
    const { recordings, net } = state;
    const over = recordings.length === 0;
    const summary = summaryRoute(state);

    // However the last recording ends, by End or by the time limit, this is the one way out.
    useFocusEffect(
        useCallback(() => {
            if (over && summary) router.replace(summary);
            else if (over) router.dismissTo('/');
        }, [over, summary, router])
    );

    if (over) return null;
    return net ? <NetBoard net={net} recordings={recordings} /> : <Board recording={recordings[0]} />;
}

/** The full board of one player in a net. It goes back to the tiles when their session ends. */
export function PlayerBoardScreen() {
    const router = useRouter();
    const { id } = useLocalSearchParams<{ id: string }>();
    const recording = useRecorder().recordings.find((running) => running.id === id);

    useFocusEffect(
        useCallback(() => {
            if (!recording) router.dismissTo(LIVE_PATH);
        }, [recording, router])
    );

    return recording ? <Board recording={recording} /> : null;
}
