import { LIMITS } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { array, object } from 'yup';
import { sync } from '../../services/sync/instance';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Field, Hint, IconTarget, Notice, Screen, Section, useSubmit } from '../common';
import { readBirthMonth } from '../profile/birthMonth';
import { BirthMonthField } from '../profile/ProfileFields';
import { playerFormSchema } from '../profile/profileFormValues';
import { useLeaveGuard } from '../profile/useLeaveGuard';
import { NEW_PLAYER, useConsent, useLeaveWhenDone } from './playerForms';
import { readTeamSheet, type TeamSheet } from './teamSheet';
import { useRoster } from './useRoster';

const LONGEST_PASTE = 100 * LIMITS.managedPlayers;
const TOO_LONG = `That list is too long. Add up to ${LIMITS.managedPlayers} players`;

const listSchema = object({ players: array(playerFormSchema.pick(['role', 'displayName', 'birthMonth'])).required() });

const playersText = (count: number) => `${count} ${count === 1 ? 'player' : 'players'}`;

function problemOf({ players, repeated }: TeamSheet): string | null {
    if (players.length > LIMITS.managedPlayers) return TOO_LONG;
    if (players.length) return null;
    return repeated.length ? 'All of these players are in your squad already' : 'No names found. Put one on each line';
}

function PasteStep({ pasted, onRead }: { pasted: string; onRead: (pasted: string, sheet: TeamSheet) => void }) {
    const { roster = [] } = useRoster();
    const form = useForm({ defaultValues: { pasted } });
    useLeaveGuard(form.watch('pasted').trim() !== '');
    const read = form.handleSubmit(({ pasted }) => {
        if (pasted.length > LONGEST_PASTE) return form.setError('pasted', { message: TOO_LONG });
        const sheet = readTeamSheet(
            pasted,
            roster.map(({ displayName }) => displayName)
        );
        const message = problemOf(sheet);
        return message ? form.setError('pasted', { message }) : onRead(pasted, sheet);
    });
    return (
        <Screen narrow title="Add a list" footer={<ActionButton onPress={read}>Check the names</ActionButton>}>
            <Section>
                <Field
                    control={form.control}
                    name="pasted"
                    label="Names"
                    multiline
                    numberOfLines={10}
                    autoFocus
                    autoCapitalize="words"
                    autoCorrect={false}
                    contentStyle={styles.paste}
                    hint="From a chat, a team sheet or a spreadsheet. A month of birth can follow each name, such as 3/2014."
                />
            </Section>
        </Screen>
    );
}

function CheckStep({ sheet: { players, skipped, repeated }, onBack }: { sheet: TeamSheet; onBack: () => void }) {
    const [done, setDone] = useState<string | null>(null);
    const { requireConsent, consentBox } = useConsent('Each player, or a parent, has agreed to my keeping their training record');
    const form = useForm({
        resolver: yupResolver(listSchema),
        defaultValues: { players: players.map((player) => ({ ...player, role: NEW_PLAYER.role })) },
    });
    const { fields, remove } = useFieldArray({ control: form.control, name: 'players' });
    const submission = useSubmit(form, async ({ players }) => {
        requireConsent();
        await sync.addPlayers(players.map((player) => ({ ...NEW_PLAYER, ...player, ...readBirthMonth(player.birthMonth) })));
        setDone(`${playersText(players.length)} added`);
    });
    useLeaveWhenDone(done, true);
    return (
        <Screen
            narrow
            title="Add a list"
            footer={
                <>
                    {consentBox}
                    <SubmitButton
                        submission={submission}
                        disabled={!fields.length}
                    >{`Add ${playersText(fields.length)}`}</SubmitButton>
                </>
            }
        >
            {repeated.length ? <Notice tone="neutral">{`Not added twice: ${repeated.join(', ')}.`}</Notice> : null}
            {skipped.length ? (
                <Notice tone="neutral">{`Left out: ${skipped.map((line) => `“${line}”`).join(', ')}.`}</Notice>
            ) : null}
            <Hint>
                Age limits need a month of birth. Each player starts as a right-handed pace all-rounder, which you can edit.
            </Hint>
            <Section>
                {fields.map(({ id }, index) => (
                    <View key={id} style={styles.row}>
                        <View style={styles.name}>
                            <Field
                                control={form.control}
                                name={`players.${index}.displayName`}
                                label={`Name ${index + 1}`}
                                style={styles.small}
                            />
                        </View>
                        <View style={styles.month}>
                            <BirthMonthField
                                control={form.control}
                                name={`players.${index}.birthMonth`}
                                label="Born"
                                accessibilityLabel={`Born, month and year, player ${index + 1}`}
                            />
                        </View>
                        <View style={styles.remove}>
                            <IconTarget icon="close" label={`Leave out player ${index + 1}`} onPress={() => remove(index)} />
                        </View>
                    </View>
                ))}
            </Section>
            <ActionButton kind="text" onPress={onBack}>
                Change the list
            </ActionButton>
        </Screen>
    );
}

export function AddPlayersScreen() {
    const [pasted, setPasted] = useState('');
    const [sheet, setSheet] = useState<TeamSheet | null>(null);
    const read = (text: string, found: TeamSheet) => {
        setPasted(text);
        setSheet(found);
    };
    return sheet ? <CheckStep sheet={sheet} onBack={() => setSheet(null)} /> : <PasteStep pasted={pasted} onRead={read} />;
}

const styles = StyleSheet.create({
    paste: { minHeight: 200 },
    row: { flexDirection: 'row', gap: 6, marginHorizontal: -6 },
    name: { flex: 3 },
    small: { fontSize: 14 },
    month: { flex: 2, minWidth: 106 },
    remove: { marginTop: 8, marginHorizontal: -8 },
});
