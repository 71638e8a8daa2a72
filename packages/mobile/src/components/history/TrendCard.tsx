import { memo, useState } from 'react';
import { View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { selectUnits } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Caption, FormModal, OptionRow, Section, Text } from '../common';
import { TYPE_WORDS } from './sessionText';
import { changeText, keysIn, type TrendKey, trendName, trendPoints } from './trend';
import { TrendChart } from './TrendChart';

interface Props {
    /** Of one type, oldest first, and all with speeds. */
    sessions: LocalSession[];
    /** The list is cut to a range of dates, so the player may have more. */
    isDated: boolean;
    onOpen(sessionId: string): void;
}

export const TrendCard = memo(function TrendCard({ sessions, isDated, onOpen }: Props) {
    const units = useAppSelector(selectUnits);
    const [wanted, setWanted] = useState<TrendKey>('speedKmh');
    const [choosing, setChoosing] = useState(false);
    const [{ type }] = sessions;
    const keys = keysIn(sessions);
    const key = keys.includes(wanted) ? wanted : 'speedKmh';
    const points = trendPoints(sessions, key, units);
    const kind = TYPE_WORDS[type].name.toLowerCase();
    const name = trendName(key, type);

    const lone = isDated
        ? `These dates hold one ${kind} session. Widen them to see a trend.`
        : `The trend starts with the second ${kind} session.`;
    const has = (mark: string) => points.some((point) => point.mark === mark);
    const remarks = [
        sessions.length > 1 ? `Last ${sessions.length} ${kind} sessions.` : lone,
        points.length < sessions.length && `${name} was measured in ${points.length} of them.`,
        has('~') && "~ is an estimate: swings passed the sensor's range.",
        has('≥') && "≥ is a minimum: swings passed the sensor's range.",
        new Set(points.map(({ session }) => session.mainMount)).size > 1 &&
            'The sensor was not always in the same place, which also moves the line.',
    ];
    const choose = (chosen: TrendKey) => {
        setWanted(chosen);
        setChoosing(false);
    };

    return (
        <Section
            title={`${name} trend`}
            action={
                <ActionButton kind="text" compact icon="chevron-down" onPress={() => setChoosing(true)}>
                    Measure
                </ActionButton>
            }
        >
            <Text testID="trend-change" variant="titleSmall">
                {changeText(points, key, units)}
            </Text>
            {points.length > 1 && <TrendChart points={points} measure={key} name={name} units={units} onOpen={onOpen} />}
            <Caption>{remarks.filter(Boolean).join(' ')}</Caption>
            <FormModal visible={choosing} title="Show the trend of" onDismiss={() => setChoosing(false)}>
                <View role="radiogroup" aria-label="Measure">
                    {keys.map((each) => (
                        <OptionRow
                            key={each}
                            role="radio"
                            label={trendName(each, type)}
                            checked={each === key}
                            onPress={() => choose(each)}
                        />
                    ))}
                </View>
                <ActionButton kind="text" onPress={() => setChoosing(false)}>
                    Cancel
                </ActionButton>
            </FormModal>
        </Section>
    );
});
