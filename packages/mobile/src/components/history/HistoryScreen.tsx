import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { selectProfile } from '../../state/account/accountSlice';
import { filtersChanged, type HistoryFilters, selectHistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { ownSessions, type SessionScope, useSessionsQuery } from '../../state/sessions/sessionQueries';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { layout } from '../../styles/theme';
import { EmptyState, Screen, TwoPanes, useRoomForPanes } from '../common';
import { Summary } from '../summary/SummaryScreen';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { SessionList } from './SessionList';

const LIST_SHARE = 0.42;

export function HistoryScreen() {
    const profile = useAppSelector(selectProfile);
    return profile && <History scope={ownSessions(profile)} />;
}

function History({ scope }: { scope: SessionScope }) {
    const dispatch = useAppDispatch();
    const filters = useAppSelector(selectHistoryFilters);
    const setFilters = useCallback((changed: HistoryFilters) => dispatch(filtersChanged(changed)), [dispatch]);
    const room = useRoomForPanes();
    const [chosenId, setChosenId] = useState<string | null>(null);
    const hasNone = useSessionsQuery({ ...scope, limit: 1 }, { skip: !room }).data?.length === 0;

    return (
        <TwoPanes
            listWidth={Math.max(layout.minPane, LIST_SHARE * room)}
            detail={chosenId && <Summary key={chosenId} id={chosenId} />}
            placeholder={
                !hasNone && (
                    <EmptyState icon="chart-bar" title="Choose a session" message="Its figures, charts and notes open here." />
                )
            }
            onClose={() => setChosenId(null)}
        >
            <Screen scroll={false}>
                <SessionList
                    scope={scope}
                    filters={filters}
                    onFiltersChange={setFilters}
                    chosenId={chosenId}
                    onChoose={room ? setChosenId : undefined}
                    empty={<NoSessions isCoach={'recordedByMe' in scope} />}
                />
            </Screen>
        </TwoPanes>
    );
}

function NoSessions({ isCoach }: { isCoach: boolean }) {
    const startRoute = useNextSessionRoute();
    return (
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
    );
}
