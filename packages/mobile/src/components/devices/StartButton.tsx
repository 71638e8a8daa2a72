import { router } from 'expo-router';
import { ActionButton } from '../common';
import type { DraftController } from './useSessionDraft';

/** A phone makes one recording at a time, so during one this leads back to it. */
export function StartButton({ draft, label, onPress }: { draft: DraftController; label: string; onPress: () => void }) {
    if (draft.recording && !draft.starting) {
        return (
            <ActionButton icon="record-circle-outline" onPress={() => router.dismissTo('/session/live')}>
                Back to session
            </ActionButton>
        );
    }
    return (
        <ActionButton icon="play" disabled={!draft.canStart} loading={draft.starting} onPress={onPress}>
            {label}
        </ActionButton>
    );
}
