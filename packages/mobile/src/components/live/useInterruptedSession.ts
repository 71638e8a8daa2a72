import { useRouter } from 'expo-router';
import { useState } from 'react';
import { recorder } from '../../services/recorder/instance';
import { selectInterrupted } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { useConfirm } from '../common';

const DISCARD_QUESTION = {
    title: 'Discard this session?',
    message: 'Everything in it goes, soft and set-aside ones included, and cannot be recovered.',
    confirmLabel: 'Discard',
    destructive: true,
};

export function useInterruptedSession() {
    const confirm = useConfirm();
    const router = useRouter();
    const interrupted = useAppSelector(selectInterrupted);
    const [progress, setProgress] = useState<'idle' | 'busy' | 'failed' | 'putOff'>('idle');

    const settle = (action: () => Promise<void>) => async () => {
        setProgress('busy');
        try {
            await action();
        } catch {
            return setProgress('failed');
        }
        setProgress('idle');
        const { live, keptId } = recorder.state.get();
        if (live) router.navigate('/session/live');
        else if (keptId) router.push(`/session/${keptId}`);
    };

    return {
        interrupted: progress === 'putOff' ? null : interrupted,
        busy: progress === 'busy',
        failed: progress === 'failed',
        resume: settle(() => recorder.resumeInterrupted()),
        finish: settle(() => recorder.keep()),
        discard: async () => {
            if (await confirm(DISCARD_QUESTION)) await settle(() => recorder.discard())();
        },
        /** Only after a failure, so that a full phone does not lock the user out of the app. */
        putOff: () => setProgress('putOff'),
    };
}
