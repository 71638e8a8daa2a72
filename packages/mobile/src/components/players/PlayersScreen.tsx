import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sync } from '../../services/sync/instance';
import { ActionButton, Screen, useLargeText } from '../common';
import { useTabBarShape } from '../shell/useTabBarShape';
import { LinkPlayerModal } from './LinkPlayerModal';
import { SquadWeek } from './SquadWeek';
import { useRoster } from './useRoster';
import { WithRoster } from './WithRoster';

export function PlayersScreen() {
    const hasList = Boolean(useRoster().roster?.length);
    const largeText = useLargeText();
    const asGrid = useTabBarShape() !== 'bar' && !largeText;
    const [linking, setLinking] = useState(false);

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
    // A phone has room for one row of buttons, so the rarer two scroll with its list.
    const footer = (
        <View style={styles.buttons}>
            {asGrid ? joining : null}
            <ActionButton kind="tonal" compact style={styles.button} onPress={() => router.navigate('/overs/match')}>
                Add match overs
            </ActionButton>
            <ActionButton compact icon="play" style={styles.button} onPress={() => router.navigate('/nets')}>
                Start nets
            </ActionButton>
        </View>
    );
    return (
        <Screen scroll={!hasList} onRefresh={() => sync.refresh()} footer={hasList && footer}>
            <WithRoster>
                {(roster) => (
                    <SquadWeek roster={roster} asGrid={asGrid}>
                        <View style={styles.buttons}>{joining}</View>
                    </SquadWeek>
                )}
            </WithRoster>
            {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, flexBasis: 'auto' },
});
