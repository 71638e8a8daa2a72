import { router } from 'expo-router';
import { ActionButton } from '../common';
import type { DraftController } from './useSessionDraft';

/** While a session or a net is running, this leads back to it. */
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
