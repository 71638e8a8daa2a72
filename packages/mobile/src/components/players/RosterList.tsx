import { router } from 'expo-router';
import { Text } from 'react-native-paper';
import { ActionButton, CardGrid } from '../common';
import { PlayerCard } from './PlayerCard';
import { SquadCard } from './SquadCard';
import { WithRoster } from './WithRoster';

const SHOWN_ON_HOME = 6;

/** The squad's week and the top of the roster, for a coach's Home. */
export function RosterList() {
    return (
        <WithRoster>
            {(roster) => (
                <>
                    <SquadCard />
                    <Text variant="titleMedium" role="heading">
                        Your players
                    </Text>
                    <CardGrid>
                        {roster.slice(0, SHOWN_ON_HOME).map((player) => (
                            <PlayerCard key={player.id} player={player} />
                        ))}
                    </CardGrid>
                    {roster.length > SHOWN_ON_HOME ? (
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
