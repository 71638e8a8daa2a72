import type { CoachNote, MotionEvent, Session, UserProfile } from '@cricket/shared/contract';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { LongList, Notice } from '../common';
import { isTypedIn, TYPE_WORDS } from '../history/sessionText';
import { EventChart } from './EventChart';
import { EventListHeading } from './EventListHeading';
import { EVENT_ROW_HEIGHT, EventRow } from './EventRow';
import type { NumberedEvent } from './eventRules';
import { MissedDeliveries } from './MissedDeliveries';
import { Notes } from './Notes';
import { Overlaps } from './Overlaps';
import { Overview } from './Overview';
import { SessionInsights } from './SessionInsights';
import { useSummary } from './useSummary';
import { VerdictCard } from './VerdictCard';

interface Props {
    session: LocalSession;
    /** Null until they have been fetched from the server. */
    events: MotionEvent[] | null;
    notes: CoachNote[];
    like: Session[];
    viewer: UserProfile;
    onReload(): void;
}

const HEADER_HEIGHT = 700;
const NO_ROWS: NumberedEvent[] = [];

const keyOf = ({ event }: NumberedEvent) => event.id;

/** The event list comes last, so that a long session does not push the notes and insights out of reach. */
export function SessionSummary({ session, events, notes, like, viewer, onReload }: Props) {
    const { painted, undelivered, rows, best, open, toggle, setMissed } = useSummary(session, events);
    const online = useAppSelector((state) => selectSync(state).online);
    const { type, may } = session;
    const { units } = viewer;
    const measured = !isTypedIn(session);

    const lastEvent = events?.at(-1);
    const renderRow = useCallback(
        ({ item }: { item: NumberedEvent }) => (
            <EventRow
                {...item}
                type={type}
                units={units}
                isBest={item.event === best}
                isLast={item.event === lastEvent}
                onOpen={open}
                onToggle={toggle}
            />
        ),
        [type, units, best, lastEvent, open, toggle]
    );

    const belowTheFold = painted && (
        <>
            {measured && may.comment && !undelivered && <SessionInsights session={session} canAsk={may.change} />}
            {may.comment && !undelivered && <Notes session={session} notes={notes} events={events} viewerId={viewer.id} />}
            {measured && setMissed && <MissedDeliveries count={session.missedDeliveries} onChange={setMissed} />}
            {measured && events && <EventListHeading type={type} events={events} units={units} correctable={may.change} />}
        </>
    );

    const header = (
        <View style={styles.header}>
            <VerdictCard session={session} like={like} units={units} />
            <Overview session={session} best={best} units={units} isOwn={session.playerId === viewer.id} />
            {painted && <Overlaps session={session} />}
            {session.syncState === 'failed' && (
                <Notice tone="error" action={{ label: 'Retry', onPress: () => sync.retry() }}>
                    {session.failure ?? 'The server refused this session.'}
                </Notice>
            )}
            {!measured ? null : events ? (
                <EventChart type={type} events={events} best={best} units={units} onOpen={open} />
            ) : (
                <Notice tone="info" action={online ? { label: 'Reload', onPress: onReload } : undefined}>
                    {`The chart${session.lastNoteAt ? ', the notes' : ''} and the list of ${TYPE_WORDS[type].many} are not on this phone yet. ${online ? 'They are on their way.' : 'Go online to see them.'}`}
                </Notice>
            )}
            {belowTheFold}
        </View>
    );

    return (
        <LongList
            data={painted ? rows : NO_ROWS}
            keyExtractor={keyOf}
            renderItem={renderRow}
            estimatedItemSize={EVENT_ROW_HEIGHT}
            estimatedHeaderSize={HEADER_HEIGHT}
            ListHeaderComponent={header}
        />
    );
}

const styles = StyleSheet.create({ header: { gap: 12 } });
