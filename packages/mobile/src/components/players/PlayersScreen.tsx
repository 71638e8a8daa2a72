import { StyleSheet } from 'react-native';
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
                        <ActionButton icon="link-plus" onPress={linkPlayer} style={styles.link}>
                            Link player
                        </ActionButton>
                    </>
                )}
            </WithRoster>
        </Screen>
    );
}

const styles = StyleSheet.create({ link: { position: 'absolute', right: 16, bottom: 16, boxShadow: shadows.raised } });
