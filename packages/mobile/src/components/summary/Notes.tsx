import type { CoachNote, MotionEvent } from '@cricket/shared/contract';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { useOnScreen } from '../../hooks/useOnScreen';
import { sync } from '../../services/sync/instance';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, IconTarget, Section, Text } from '../common';
import { clockText, TYPE_WORDS } from '../history/sessionText';
import { numberEvents } from './eventRules';
import { NoteForm } from './NoteForm';

interface Props {
    session: LocalSession;
    notes: CoachNote[];
    /** Null until they and the notes have been fetched. */
    events: MotionEvent[] | null;
    viewerId: string;
    /** Narrows the conversation to one shot or delivery. */
    eventId?: string;
}

/** "On shot 12", or its time if it does not count. */
function subjectText({ eventId }: CoachNote, { session, events }: Pick<Props, 'session' | 'events'>): string | null {
    const row = eventId && numberEvents(events ?? []).find(({ event }) => event.id === eventId);
    if (!row) return null;
    return row.number ? `On ${TYPE_WORDS[session.type].one} ${row.number}` : `On the swing at ${clockText(row.event.t)}`;
}

export function Notes({ session, notes, events, viewerId, eventId }: Props) {
    const { colors } = useAppTheme();
    const [writing, setWriting] = useState<{ note?: CoachNote } | null>(null);
    const { id, hasUnreadNote } = session;
    // A Summary stays mounted behind other tabs and screens, where nobody reads it.
    const onScreen = useOnScreen();

    useEffect(() => {
        // Runs again when the notes arrive. If it fails the note stays marked as new, which is harmless.
        if (hasUnreadNote && onScreen && !eventId) sync.markNotesRead(id).catch(() => undefined);
    }, [id, hasUnreadNote, onScreen, notes, eventId]);

    return (
        <Section
            title="Notes"
            action={
                <ActionButton kind="text" onPress={() => setWriting({})}>
                    Add note
                </ActionButton>
            }
        >
            {!events && session.lastNoteAt && <Caption>Earlier notes have not reached this phone yet.</Caption>}
            {notes
                .filter((note) => !eventId || note.eventId === eventId)
                .map((note) => {
                    const isOwn = note.authorId === viewerId;
                    const written = moment(note.createdAt).format('D MMM, HH:mm');
                    const facts = [
                        isOwn ? 'You' : note.displayName,
                        written,
                        note.editedAt && 'Edited',
                        !eventId && subjectText(note, { session, events }),
                    ];
                    return (
                        <View
                            key={note.id}
                            testID="note"
                            style={[
                                styles.note,
                                isOwn
                                    ? [styles.own, { borderColor: colors.outlineVariant }]
                                    : [styles.theirs, { backgroundColor: colors.surfaceVariant }],
                            ]}
                        >
                            <View style={styles.words}>
                                <Text variant="bodyMedium" selectable>
                                    {note.text}
                                </Text>
                                <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
                            </View>
                            {isOwn && (
                                <IconTarget
                                    icon="pencil-outline"
                                    label={`Edit your note of ${written}`}
                                    onPress={() => setWriting({ note })}
                                />
                            )}
                        </View>
                    );
                })}
            {writing && <NoteForm sessionId={id} eventId={eventId} note={writing.note} onClose={() => setWriting(null)} />}
        </Section>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', borderRadius: 12, paddingLeft: 12 },
    own: { marginLeft: 24, borderWidth: 1 },
    theirs: { marginRight: 24, paddingRight: 12 },
    words: { flex: 1, paddingVertical: 8 },
});
