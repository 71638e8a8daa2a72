import { type ReactNode, useState } from 'react';
import type { RosterRow } from '../../db/roster';
import { EmptyState, Loading, ReadFailure } from '../common';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { LinkPlayerModal } from './LinkPlayerModal';
import { useRoster } from './useRoster';

/** Shows `children` once there are players, and the loading, failed and empty states otherwise. */
export function WithRoster({ children }: { children: (roster: RosterRow[], linkPlayer: () => void) => ReactNode }) {
    const { roster, failed, reload } = useRoster();
    const [linking, setLinking] = useState(false);
    const linkPlayer = () => setLinking(true);
    if (!roster) return failed ? <ReadFailure onRetry={reload} /> : <Loading label="Loading players" />;

    return (
        <>
            {roster.length ? (
                children(roster, linkPlayer)
            ) : (
                <AfterFirstPull what="players">
                    <EmptyState
                        icon="account-group-outline"
                        title="No players yet"
                        message="Link a player with their invite code to follow their sessions and record for them."
                        action={{ label: 'Link player', onPress: linkPlayer }}
                    />
                </AfterFirstPull>
            )}
            {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
        </>
    );
}
