import { useHasBeen } from '../../hooks/useHasBeen';
import { useRecorder } from '../../hooks/useRecording';
import { InterruptedPrompt } from '../live/InterruptedPrompt';
import { PocketLock } from '../live/PocketLock';
import { RecordingBar } from '../live/RecordingBar';

/** What a recording shows on every screen. A launch has no need of them until there is one. */
export function RecordingLayers() {
    const { recordings, interrupted } = useRecorder();
    if (!useHasBeen(recordings.length + interrupted.length > 0)) return null;
    return (
        <>
            <RecordingBar />
            <InterruptedPrompt />
            <PocketLock />
        </>
    );
}
