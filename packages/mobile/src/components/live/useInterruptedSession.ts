import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useRecorder } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import { useAttempt, useConfirm } from '../common';

const DISCARD_QUESTION = {
    title: 'Discard this session?',
    message: 'Everything in it goes, soft and set-aside ones included, and cannot be recovered.',
    confirmLabel: 'Discard',
    destructive: true,
};

export function useInterruptedSession() {
    const confirm = useConfirm();
    const router = useRouter();
    const [interrupted] = useRecorder().interrupted;
    const { attempt, busy, failure } = useAttempt('recorder', { inline: true });
    const [isPutOff, setPutOff] = useState(false);

    const runThenLeave = (action: () => Promise<void>) => async () => {
        if (!(await attempt(action))) return;
        const {
            recordings,
            keptIds: [keptId],
        } = recorder.state.get();
        if (recordings.length) router.navigate('/session/live');
        else if (keptId) router.push(`/session/${keptId}`);
    };

    return {
        interrupted: isPutOff ? null : interrupted,
        busy,
        failed: failure !== null,
        resume: runThenLeave(() => recorder.resumeInterrupted()),
        finish: runThenLeave(() => recorder.keep()),
        discard: async () => {
            if (await confirm(DISCARD_QUESTION)) await runThenLeave(() => recorder.discard())();
        },
        /** Only after a failure, so that a full phone does not lock the user out of the app. */
        putOff: () => setPutOff(true),
    };
}
