import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useRecorder } from '../../hooks/useRecording';
import { Board } from './Board';

export function LiveScreen() {
    const router = useRouter();
    const { recordings, keptIds } = useRecorder();
    const over = recordings.length === 0;

    // However the recording ends, by End or by the time limit, this is the one way out.
    useFocusEffect(
        useCallback(() => {
            if (over && keptIds.length) router.replace(`/session/${keptIds[0]}`);
            else if (over) router.dismissTo('/');
        }, [over, keptIds, router])
    );

    return over ? null : <Board recording={recordings[0]} />;
}
