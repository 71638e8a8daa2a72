import { SESSION_TYPES, type UserProfile } from '@cricket/shared/contract';
import { StyleSheet, View } from 'react-native';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { useCareerQuery } from '../../state/career/careerQueries';
import { Section } from '../common';
import { PersonalBest } from '../profile/PersonalBest';

/** The bests that the player has set. They take a read of the whole history, so the rest of Home is drawn first. */
export function BestsCard({ profile: { id, units } }: { profile: UserProfile }) {
    const { data: career } = useCareerQuery(id, { skip: !useAfterFirstPaint() });
    const types = SESSION_TYPES.filter((type) => career?.[type].best);
    if (!career || !types.length) return null;
    return (
        <Section title="Personal bests">
            <View style={styles.bests}>
                {types.map((type) => (
                    <PersonalBest key={type} type={type} session={career[type].best} units={units} />
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({ bests: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
