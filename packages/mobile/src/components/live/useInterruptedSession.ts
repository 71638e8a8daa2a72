import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useRecorder } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import { useAttempt, useConfirm } from '../common';
import { summaryRoute } from './liveRoutes';

const DISCARD_QUESTION = {
    title: 'Discard this session?',
    message: 'Everything in it goes, soft and set-aside ones included, and cannot be recovered.',
    confirmLabel: 'Discard',
    destructive: true,
};

export function useInterruptedSession() {
    const confirm = useConfirm();
    const router = useRouter();
    const { interrupted, net } = useRecorder();
    const { attempt, busy, failure } = useAttempt('recorder', { inline: true });
    const [isPutOff, setPutOff] = useState(false);

    const runThenLeave = async (action: () => Promise<void>) => {
        if (!(await attempt(action))) return;
        const after = recorder.state.get();
        const summary = summaryRoute(after);
        if (after.recordings.length) router.navigate('/session/live');
        else if (summary && !after.interrupted.length) router.push(summary);
    };

    return {
        interrupted: isPutOff ? [] : interrupted,
        isNet: net !== null,
        busy,
        failed: failure !== null,
        resume: () => runThenLeave(() => recorder.resumeInterrupted()),
        finish: () => runThenLeave(() => recorder.keep()),
        discard: async (id: string) => {
            if (await confirm(DISCARD_QUESTION)) await runThenLeave(() => recorder.discard(id));
        },
        /** Only after a failure, so that a full phone does not lock the user out of the app. */
        putOff: () => setPutOff(true),
    };
}
