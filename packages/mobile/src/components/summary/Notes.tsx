import type { CoachNote } from '@cricket/shared/contract';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton, Caption, Section } from '../common';
import { NoteForm } from './NoteForm';

export function Notes({ sessionId, notes, viewerId }: { sessionId: string; notes: CoachNote[]; viewerId: string }) {
    const [writing, setWriting] = useState(false);
    return (
        <Section
            title="Notes"
            action={
                <ActionButton kind="text" onPress={() => setWriting(true)}>
                    Add note
                </ActionButton>
            }
        >
            {notes.map((note) => (
                <View key={note.id} testID="note">
                    <Text variant="bodyMedium" selectable>
                        {note.text}
                    </Text>
                    <Caption>{`${note.authorId === viewerId ? 'You' : note.displayName} · ${moment(note.createdAt).format('D MMM, HH:mm')}`}</Caption>
                </View>
            ))}
            {writing && <NoteForm sessionId={sessionId} onClose={() => setWriting(false)} />}
        </Section>
    );
}
