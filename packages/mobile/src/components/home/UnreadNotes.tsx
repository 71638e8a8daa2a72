import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { openSummary } from '../../hooks/openOnceRead';
import { useSessionDetailQuery, useUnreadQuery } from '../../state/sessions/sessionQueries';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, DecorativeIcon, PressableCard, Text } from '../common';
import { titleOf, whenText } from '../history/sessionText';

const AT_FIRST = 2;
const AT_A_TIME = 5;

function UnreadNote({ session, viewerId }: { session: LocalSession; viewerId: string }) {
    const { colors, tones } = useAppTheme();
    const isPlayer = session.playerId === viewerId;
    // Showing it fetches its notes, so they can then be read with no signal.
    const { notes = [], notesAreCurrent } = useSessionDetailQuery(session.id).currentData ?? {};
    const theirs = notesAreCurrent ? notes.filter(({ authorId }) => (authorId === session.playerId) !== isPlayer) : [];
    const note = theirs.sort((a, b) => (a.editedAt ?? a.createdAt).localeCompare(b.editedAt ?? b.createdAt)).at(-1);
    const author = isPlayer ? (note?.displayName ?? 'your coach') : session.playerName;
    return (
        <PressableCard testID="unread-note" onPress={() => openSummary(session.id)}>
            <DecorativeIcon name="message-text" size={24} color={tones.info.text} />
            <View style={styles.words}>
                <Text variant="titleSmall">{`New note from ${author}`}</Text>
                {note && (
                    <Text variant="bodyMedium" numberOfLines={2}>
                        {note.text}
                    </Text>
                )}
                <Caption>{`${titleOf(session)} · ${whenText(session)}`}</Caption>
            </View>
            <DecorativeIcon name="chevron-right" size={24} color={colors.onSurfaceVariant} />
        </PressableCard>
    );
}

/** A card for each session with a note that the account has not read. Opening the session marks it read. */
export function UnreadNotes({ viewerId }: { viewerId: string }) {
    const { data: sessions = [] } = useUnreadQuery();
    const [shown, setShown] = useState(AT_FIRST);
    const more = sessions.length - shown;
    if (!sessions.length) return null;
    return (
        <View style={styles.list}>
            {sessions.slice(0, shown).map((session) => (
                <UnreadNote key={session.id} session={session} viewerId={viewerId} />
            ))}
            {more > 0 && (
                <ActionButton kind="text" onPress={() => setShown(shown + AT_A_TIME)}>
                    {`${more} more with new notes`}
                </ActionButton>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ list: { gap: 8 }, words: { flex: 1, gap: 2 } });
