import type { MotionEvent, UserProfile } from '@cricket/shared/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { SessionDetail } from '../../db/sessionTypes';
import { useOnceReady } from '../../hooks/useAfterFirstPaint';
import { selectProfile } from '../../state/account/accountSlice';
import { useSessionDetailQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton, Caption, EmptyState, goBack, IconTarget, Notice, ReadFailure, Reading, Screen } from '../common';
import { eventClockText, TYPE_WORDS, whenText } from '../history/sessionText';
import { detectorsReason, swingTitle } from '../summary/eventRules';
import { Notes } from '../summary/Notes';
import { useSummary } from '../summary/useSummary';
import { ReplayPanel } from './ReplayPanel';
import { SwingFigures } from './SwingFigures';
import { useReplay } from './useReplay';

interface Props extends SessionDetail {
    events: MotionEvent[];
    place: number;
    viewer: UserProfile;
}

function Swing({ session, events, notes, like, place, viewer }: Props) {
    const { rows, toggle, undelivered } = useSummary(session, events);
    const { event } = rows[place];
    const replay = useReplay(session.id, event);
    const painted = useOnceReady(!!(replay.frames ?? replay.lack));
    const { one, reject } = TYPE_WORDS[session.type];
    const isOwn = session.playerId === viewer.id;
    const isAside = event.status === 'setAside';
    const reason = detectorsReason(event);

    const stepTo = (to: number, icon: string, label: string) => (
        <IconTarget
            repeats
            icon={icon}
            label={label}
            disabled={!events[to]}
            onPress={() => router.setParams({ event: events[to].id })}
        />
    );

    return (
        <Screen
            narrow
            title={swingTitle(session, rows[place])}
            action={
                <View style={styles.steps}>
                    {stepTo(place - 1, 'chevron-left', `Previous ${one}`)}
                    {stepTo(place + 1, 'chevron-right', `Next ${one}`)}
                </View>
            }
        >
            {isAside && <Notice tone="neutral">{`${reason ?? reject}, so it is left out of the totals.`}</Notice>}
            <ReplayPanel
                session={session}
                events={events}
                event={event}
                units={viewer.units}
                replay={replay}
                wantsGhost={painted}
            />
            <SwingFigures session={session} like={like} event={event} units={viewer.units} isOwn={isOwn} />
            {painted && session.may.comment && !undelivered && (
                <Notes session={session} events={events} eventId={event.id} notes={notes} viewerId={viewer.id} />
            )}
            {painted && toggle && (
                <ActionButton kind="tonal" icon={isAside ? 'restore' : 'minus-circle-outline'} onPress={() => toggle(event)}>
                    {isAside ? 'Restore' : reject}
                </ActionButton>
            )}
            <Caption style={styles.place}>
                {[!isOwn && session.playerName, whenText(session), `${eventClockText(event)} into the session`]
                    .filter(Boolean)
                    .join(' · ')}
            </Caption>
        </Screen>
    );
}

export function SwingScreen() {
    const { id, event: eventId } = useLocalSearchParams<{ id: string; event: string }>();
    const profile = useAppSelector(selectProfile);
    const online = useAppSelector((state) => selectSync(state).online);
    const { currentData: detail, isError, isFetching, refetch } = useSessionDetailQuery(id);
    if (!profile) return null;

    const place = detail?.events?.findIndex((event) => event.id === eventId) ?? -1;
    if (detail?.events && place >= 0) return <Swing {...detail} events={detail.events} place={place} viewer={profile} />;

    const isComing = isFetching || (detail?.events === null && online);
    return (
        <Screen title="Swing">
            {isComing ? (
                <Reading label="Loading swing" />
            ) : isError ? (
                <ReadFailure onRetry={refetch} />
            ) : (
                <EmptyState
                    icon="file-question-outline"
                    title="Swing not found"
                    message="Its session was deleted, is no longer shared with you, or has not reached this phone yet."
                    action={{ label: 'Go back', onPress: goBack }}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ steps: { flexDirection: 'row' }, place: { textAlign: 'center' } });
