import { yupResolver } from '@hookform/resolvers/yup';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { type Resolver, useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import type { Player } from '../../hooks/useWorkload';
import { Refusal } from '../../services/failure';
import { sync } from '../../services/sync/instance';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';
import { ActionButton, Caption, Field, goBack, Notice, Screen, Section, useSubmit, useToast } from '../common';
import { useLeaveGuard } from '../profile/useLeaveGuard';
import { BowlerRow } from './BowlerRow';
import { PlayedOnField } from './PlayedOnField';
import { sheetSchema, type SheetValues, spellsOf } from './sheet';

const MOST_SESSIONS_IN_A_DAY = 1000;

/** The balls that each player has on a day, so that a match is not typed in twice. */
function useBallsOn(day: string): Map<string, number> {
    const filter = { type: 'bowling', fromDay: day, toDay: day, limit: MOST_SESSIONS_IN_A_DAY } as const;
    const balls = new Map<string, number>();
    for (const { playerId, eventCount, missedDeliveries } of useSessionsQuery(filter, { skip: !day }).currentData ?? [])
        balls.set(playerId, (balls.get(playerId) ?? 0) + eventCount + missedDeliveries);
    return balls;
}

const isTyped = ({ overs = {} }: SheetValues) => Object.values(overs).some((spells) => spells?.some((typed) => typed?.trim()));

interface Props {
    title: string;
    players: (Player & { shownName?: string })[];
}

export function OversSheet({ title, players }: Props) {
    const today = useToday();
    const toast = useToast();
    const form = useForm<SheetValues>({
        resolver: yupResolver(sheetSchema(today)) as Resolver<SheetValues>,
        defaultValues: { day: today, label: '', overs: {} },
    });
    const { control, formState } = form;
    const already = useBallsOn(useWatch({ control, name: 'day' }));
    const [saved, setSaved] = useState(false);
    useLeaveGuard(useWatch({ control, compute: isTyped }) && !saved);
    // Only once the guard is down.
    useEffect(() => {
        if (saved) goBack();
    }, [saved]);

    const { submit, busy, failure } = useSubmit(form, async ({ day, label = '', overs }) => {
        const bowlers = players
            .map(({ id, displayName }) => ({ id, displayName, spells: spellsOf(overs[id]) }))
            .filter(({ spells }) => spells.length);
        if (!bowlers.length) throw new Refusal('Enter the overs of at least one spell.');
        await sync.addOvers({ day, utcOffsetMin: moment(day).hour(12).utcOffset(), label, bowlers });
        const whose = bowlers.length === 1 ? '1 player' : `${bowlers.length} players`;
        toast.show({ tone: 'success', message: players.length > 1 ? `Overs saved for ${whose}` : 'Overs saved' });
        setSaved(true);
    });

    const { errors } = formState;
    // The field at fault may be out of sight, so the footer gives the cause too.
    const [cause, ...others] = [
        errors.day?.message,
        errors.label && `Label: ${errors.label.message}`,
        ...players.map(({ id, displayName }) => {
            const message = errors.overs?.[id]?.find?.(Boolean)?.message;
            return message && `${displayName}: ${message}`;
        }),
    ].filter(Boolean);
    const problem = cause ? `Not saved yet. ${cause}.${others.length ? ` ${others.length} more to check.` : ''}` : failure?.message;

    return (
        <Screen
            narrow
            title={title}
            footer={
                <>
                    {problem ? <Notice tone="error">{problem}</Notice> : null}
                    <ActionButton loading={busy || saved} onPress={submit}>
                        Save overs
                    </ActionButton>
                </>
            }
        >
            <Section>
                <PlayedOnField control={control} name="day" today={today} />
                <Field control={control} name="label" label="Label" placeholder="Optional, such as League match" />
            </Section>
            <Section title="Spells">
                <Caption>4.3 is four overs and three balls. Tap + for another spell.</Caption>
                {players.map((player) => (
                    <BowlerRow
                        key={player.id}
                        control={control}
                        player={player}
                        shownName={player.shownName ?? player.displayName}
                        already={already.get(player.id) ?? 0}
                    />
                ))}
            </Section>
        </Screen>
    );
}
