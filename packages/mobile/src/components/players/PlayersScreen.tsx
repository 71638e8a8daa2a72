import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { sync } from '../../services/sync/instance';
import { shadows } from '../../styles/theme';
import { ActionButton, Screen } from '../common';
import { SearchableRoster } from './SearchableRoster';
import { useRoster } from './useRoster';
import { WithRoster } from './WithRoster';

export function PlayersScreen() {
    const hasList = Boolean(useRoster().roster?.length);
    return (
        <Screen scroll={!hasList} onRefresh={() => sync.refresh()}>
            <WithRoster>
                {(roster, linkPlayer) => (
                    <>
                        <SearchableRoster roster={roster} />
                        <View style={styles.floating}>
                            <ActionButton kind="tonal" icon="link-plus" onPress={linkPlayer} style={styles.raised}>
                                Link player
                            </ActionButton>
                            <ActionButton icon="play" onPress={() => router.navigate('/nets')} style={styles.raised}>
                                Start nets
                            </ActionButton>
                        </View>
                    </>
                )}
            </WithRoster>
        </Screen>
    );
}

const styles = StyleSheet.create({
    floating: {
        position: 'absolute',
        left: 16,
        right: 16,
        bottom: 16,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: 8,
        pointerEvents: 'box-none',
    },
    raised: { boxShadow: shadows.raised },
});
