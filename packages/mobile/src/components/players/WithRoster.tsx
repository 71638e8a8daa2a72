import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { RosterRow } from '../../db/roster';
import { EmptyState, Loading, ReadFailure } from '../common';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { LinkPlayerModal } from './LinkPlayerModal';
import { useRoster } from './useRoster';

/** Shows `children` once there are players, and the loading, failed and empty states otherwise. */
export function WithRoster({ children }: { children: (roster: RosterRow[]) => ReactNode }) {
    const { roster, failed, reload } = useRoster();
    const [linking, setLinking] = useState(false);
    if (!roster) return failed ? <ReadFailure onRetry={reload} /> : <Loading label="Loading players" />;

    return (
        <>
            {roster.length ? (
                children(roster)
            ) : (
                <AfterFirstPull what="players">
                    <EmptyState
                        icon="account-group-outline"
                        title="No players yet"
                        message="Add players by name, or link those who have the app with their invite codes."
                        action={{ label: 'Add player', onPress: () => router.navigate('/add-player') }}
                        otherAction={{ label: 'Link player', onPress: () => setLinking(true) }}
                    />
                </AfterFirstPull>
            )}
            {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
        </>
    );
}
