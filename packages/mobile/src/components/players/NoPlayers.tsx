import { EmptyState } from '../common';

export function NoPlayers({ onLink }: { onLink: () => void }) {
    return (
        <EmptyState
            icon="account-group-outline"
            title="No players yet"
            message="Link a player with their invite code to follow their sessions and record for them."
            action={{ label: 'Link player', onPress: onLink }}
        />
    );
}
