import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sync } from '../../services/sync/instance';
import { layout } from '../../styles/theme';
import { ActionButton, Screen, TwoPanes, useIsTablet, useLargeText, useRoomForPanes } from '../common';
import { PlayerPage } from '../history/PlayerHistoryScreen';
import { LinkPlayerModal } from './LinkPlayerModal';
import { openPlayer } from './PlayerCard';
import { SquadWeek } from './SquadWeek';
import { useRoster } from './useRoster';
import { GRID_WIDTH } from './WeekGrid';
import { WithRoster } from './WithRoster';

const LIST_SHARE = 0.55;

/** On a tablet the squad has the whole width until a player is chosen. */
export function PlayersScreen() {
    const { roster } = useRoster();
    const hasList = Boolean(roster?.length);
    const largeText = useLargeText();
    const asGrid = useIsTablet() && !largeText;
    const [linking, setLinking] = useState(false);
    const [chosenId, setChosenId] = useState<string | null>(null);
    const chosen = roster?.find(({ id }) => id === chosenId);
    const room = useRoomForPanes();
    const daysFit = asGrid && room >= GRID_WIDTH + layout.minPane;
    const listWidth = daysFit ? Math.max(GRID_WIDTH, LIST_SHARE * room) : room / 2;
    const shape = !asGrid ? 'cards' : chosen && !daysFit ? 'totals' : 'week';

    const joining = (
        <>
            <ActionButton kind="tonal" compact style={styles.button} onPress={() => router.navigate('/add-player')}>
                Add player
            </ActionButton>
            <ActionButton kind="tonal" compact style={styles.button} onPress={() => setLinking(true)}>
                Link player
            </ActionButton>
        </>
    );
    const overs = (
        <ActionButton kind="tonal" compact style={styles.button} onPress={() => router.navigate('/overs/match')}>
            Add match overs
        </ActionButton>
    );
    // A phone has room for one row of buttons, so the rarer ones scroll with its list.
    const footer = (
        <View style={styles.buttons}>
            {asGrid && joining}
            {!largeText && overs}
            <ActionButton compact icon="play" style={styles.button} onPress={() => router.navigate('/nets')}>
                Start nets
            </ActionButton>
        </View>
    );
    return (
        <TwoPanes
            listWidth={listWidth}
            detail={chosen && <PlayerPage key={chosen.id} player={chosen} />}
            onClose={() => setChosenId(null)}
        >
            <Screen scroll={!hasList} onRefresh={() => sync.refresh()} footer={hasList && footer}>
                <WithRoster>
                    {(players) => (
                        <SquadWeek roster={players} shape={shape} chosenId={chosen?.id} onChoose={room ? setChosenId : openPlayer}>
                            <View style={styles.buttons}>
                                {joining}
                                {largeText && overs}
                            </View>
                        </SquadWeek>
                    )}
                </WithRoster>
                {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
            </Screen>
        </TwoPanes>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, flexBasis: 'auto' },
});
