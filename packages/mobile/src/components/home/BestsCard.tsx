import { SESSION_TYPES, type UserProfile } from '@cricket/shared/contract';
import { StyleSheet, View } from 'react-native';
import { useCareerQuery } from '../../state/career/careerQueries';
import { Section } from '../common';
import { PersonalBest } from '../profile/PersonalBest';

/** The bests that the player has set. */
export function BestsCard({ profile: { id, units } }: { profile: UserProfile }) {
    const { data: career } = useCareerQuery(id);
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
