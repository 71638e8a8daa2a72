import type { CoachNote, MotionEvent, UserProfile } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { LocalSession } from '../../db/sessionTypes';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton, Notice, Screen } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { EventChart } from './EventChart';
import { EventListHeading } from './EventListHeading';
import { EventRow } from './EventRow';
import { MissedDeliveries } from './MissedDeliveries';
import { Notes } from './Notes';
import { Overview } from './Overview';
import { SessionInsights } from './SessionInsights';
import { useSummary } from './useSummary';

interface Props {
    session: LocalSession;
    /** Null until they have been fetched from the server. */
    events: MotionEvent[] | null;
    notes: CoachNote[];
    viewer: UserProfile;
    onReload(): void;
}

/** The event list comes last, so that a long session does not push the notes and insights out of reach. */
export function SessionSummary({ session, events, notes, viewer, onReload }: Props) {
    const { isOwn, undelivered, rows, best, toggle, setMissed, remove } = useSummary(session, events, notes.length, viewer.id);
    const online = useAppSelector((state) => selectSync(state).online);
    const nextRoute = useNextSessionRoute();
    const { type } = session;
    const { units } = viewer;

    const header = (
        <View style={styles.header}>
            <Overview session={session} best={best} units={units} isOwn={isOwn} />
            {session.syncState === 'failed' && (
                <Notice tone="error" action={{ label: 'Retry', onPress: () => sync.retry() }}>
                    {session.failure ?? 'The server refused this session.'}
                </Notice>
            )}
            {events && <EventChart type={type} events={events} units={units} />}
            {!undelivered && <SessionInsights session={session} canAsk={isOwn} />}
            {!undelivered && <Notes sessionId={session.id} notes={notes} viewerId={viewer.id} />}
            {setMissed && <MissedDeliveries count={session.missedDeliveries} onChange={setMissed} />}
            {events ? (
                <EventListHeading type={type} events={events} />
            ) : (
                <Notice tone="info" action={online ? { label: 'Reload', onPress: onReload } : undefined}>
                    {`The list of ${TYPE_WORDS[type].many} is not on this phone yet. ${online ? 'It is on its way from the server.' : 'Go online to see it.'}`}
                </Notice>
            )}
        </View>
    );

    return (
        <Screen
            title="Summary"
            scroll={false}
            action={
                remove && (
                    <IconButton icon="delete-outline" accessibilityLabel="Delete session" onPress={remove} style={styles.delete} />
                )
            }
            footer={
                !isOwn &&
                session.recordedBy === viewer.id && (
                    <ActionButton kind="filled" icon="account-arrow-right" onPress={() => router.replace(nextRoute)}>
                        Next player
                    </ActionButton>
                )
            }
        >
            <FlatList
                data={rows}
                keyExtractor={({ event }) => event.id}
                renderItem={({ item, index }) => (
                    <EventRow
                        {...item}
                        type={type}
                        units={units}
                        isBest={item.event === best}
                        isLast={index === rows.length - 1}
                        onToggle={toggle}
                    />
                )}
                initialNumToRender={4}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={header}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { padding: 16 },
    header: { gap: 12 },
    delete: { width: 48, height: 48, margin: 0 },
});
