import { LIMITS, type Mount } from '@cricket/shared/contract';
import type { Recording } from '@cricket/shared/recordings';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_FORMAT, useToday } from '../../hooks/useToday';
import type { ImportChoices } from '../../services/import/importer';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Choice, Section } from '../common';
import { MOUNT_OPTIONS, TYPE_OPTIONS } from '../devices/labels';
import { PlayerChoice } from '../devices/PlayerChoice';
import { useSessionDraft } from '../devices/useSessionDraft';
import { DayField } from '../history/DayField';

const FIRST_DAY = '2010-01-01';

/** On the chosen day, at the file's time of day or else at noon, and over by now. */
function startOn(day: string, { startedAtMs, figures }: Recording): number {
    const [year, month, date] = day.split('-').map(Number);
    const time = startedAtMs === null ? moment('12:00', 'HH:mm') : moment(startedAtMs);
    const start = time.set({ year, month: month - 1, date }).valueOf();
    return Math.min(start, sync.now() - Math.min(figures.durationMs, LIMITS.sessionMs));
}

/** The player and the type are those of the next session, as on Devices. A day is filled in only if the files give one. */
export function useImportChoices(recording: Recording | null) {
    const draft = useSessionDraft();
    const profile = useAppSelector(selectProfile);
    const today = useToday();
    const [mount, setMount] = useState<Mount>('wrist');
    const [chosen, setChosen] = useState<{ recording: Recording | null; day?: string }>();
    const filesDay = recording?.startedAtMs ? moment(recording.startedAtMs).format(DAY_FORMAT) : undefined;
    const day = chosen?.recording === recording ? chosen.day : filesDay;
    const player = draft.isCoach ? draft.roster.find(({ id }) => id === draft.playerId) : profile;
    const isDay = day !== undefined && day >= FIRST_DAY && day <= today;

    let choices: ImportChoices | null = null;
    if (recording && profile && player && isDay) {
        const startedAtMs = startOn(day, recording);
        const who = { ownerId: profile.id, playerId: player.id, playerName: player.displayName };
        choices = { ...who, type: draft.type, mount, startedAtMs, utcOffsetMin: moment(startedAtMs).utcOffset() };
    }
    const missing = !player ? 'Choose the player.' : isDay ? null : 'Choose the day that it was recorded, up to today.';
    return { draft, mount, setMount, day, today, setDay: (day?: string) => setChosen({ recording, day }), choices, missing };
}

export function ImportFields({ form }: { form: ReturnType<typeof useImportChoices> }) {
    const { draft } = form;
    return (
        <Section>
            {draft.isCoach ? <PlayerChoice draft={draft} /> : null}
            <Choice label="Session type" value={draft.type} options={TYPE_OPTIONS} onChange={(type) => draft.change({ type })} />
            <Choice label="Worn on" value={form.mount} options={MOUNT_OPTIONS} onChange={form.setMount} />
            <View style={styles.row}>
                <DayField label="Date" value={form.day} min={FIRST_DAY} max={form.today} onChange={form.setDay} />
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
