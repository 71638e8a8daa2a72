import { router } from 'expo-router';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { selectProfile } from '../../state/account/accountSlice';
import { filtersChanged, selectHistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { EmptyState, Screen } from '../common';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { SessionList } from './SessionList';

export function HistoryScreen() {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const filters = useAppSelector(selectHistoryFilters);
    const startRoute = useNextSessionRoute();
    if (!profile) return null;

    const isCoach = profile.role === 'coach';
    return (
        <Screen scroll={false}>
            <SessionList
                scope={isCoach ? { recordedByMe: true } : { playerId: profile.id }}
                filters={filters}
                onFiltersChange={(changed) => dispatch(filtersChanged(changed))}
                empty={
                    <AfterFirstPull what="sessions">
                        <EmptyState
                            icon="cricket"
                            title="No sessions yet"
                            message={
                                isCoach
                                    ? 'Sessions that you record for your players are listed here.'
                                    : 'Record a net, and it is listed here with your trend.'
                            }
                            action={{ label: 'Start session', onPress: () => router.navigate(startRoute) }}
                        />
                    </AfterFirstPull>
                }
            />
        </Screen>
    );
}
