import { router } from 'expo-router';
import { useState } from 'react';
import { ActionButton, Loading } from '../common';
import { LinkPlayerModal } from './LinkPlayerModal';
import { NoPlayers } from './NoPlayers';
import { PlayerCard } from './PlayerCard';
import { useRoster } from './useRoster';

const SHOWN_ON_HOME = 5;

/** The top of the roster, for a coach's Home. */
export function RosterList() {
    const roster = useRoster();
    const [linking, setLinking] = useState(false);
    if (!roster) return <Loading label="Loading players" />;
    return (
        <>
            {roster.length === 0 ? <NoPlayers onLink={() => setLinking(true)} /> : null}
            {roster.slice(0, SHOWN_ON_HOME).map((player) => (
                <PlayerCard key={player.id} player={player} />
            ))}
            {roster.length > SHOWN_ON_HOME ? (
                <ActionButton
                    kind="text"
                    onPress={() => router.navigate('/players')}
                >{`All ${roster.length} players`}</ActionButton>
            ) : null}
            {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
        </>
    );
}
