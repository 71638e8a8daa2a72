import { router } from 'expo-router';
import type { RosterRow } from '../../db/roster';
import { ActionButton, CardGrid, Text } from '../common';
import { PlayerCard } from './PlayerCard';
import { WithRoster } from './WithRoster';

const SHOWN_ON_HOME = 6;

/** Nobody at risk is cut, however many there are. */
const onHome = (roster: RosterRow[]) => roster.filter(({ atRisk }, index) => atRisk || index < SHOWN_ON_HOME);

/** The top of the roster, for a coach's Home. */
export function RosterList() {
    return (
        <WithRoster>
            {(roster) => (
                <>
                    <Text variant="titleMedium" role="heading">
                        Your players
                    </Text>
                    <CardGrid>
                        {onHome(roster).map((player) => (
                            <PlayerCard key={player.id} player={player} />
                        ))}
                    </CardGrid>
                    {roster.length > onHome(roster).length ? (
                        <ActionButton
                            kind="text"
                            onPress={() => router.navigate('/players')}
                        >{`All ${roster.length} players`}</ActionButton>
                    ) : null}
                </>
            )}
        </WithRoster>
    );
}
