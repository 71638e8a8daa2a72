import type { UserProfile } from '@cricket/shared/contract';
import { shortOvers } from '@cricket/shared/training';
import { StyleSheet, View } from 'react-native';
import { useCareerQuery } from '../../state/career/careerQueries';
import { Loading, ReadFailure, Section, Stat, StatRow } from '../common';
import { PersonalBest } from './PersonalBest';

export function CareerCards({ profile: { id, units, primarySkill } }: { profile: UserProfile }) {
    const { data: career, isError, refetch } = useCareerQuery(id);
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (!career)
        return (
            <Section title="Personal bests">
                <Loading label="Loading your sessions" />
            </Section>
        );

    const { batting, bowling } = career;
    const bowls = primarySkill !== 'batting' || bowling.sessions > 0;
    return (
        <>
            <Section title="Personal bests">
                <View style={styles.bests}>
                    <PersonalBest type="batting" session={batting.best} units={units} />
                    {bowls && <PersonalBest type="bowling" session={bowling.best} units={units} />}
                </View>
            </Section>
            <Section title="Totals">
                <StatRow>
                    <Stat value={batting.sessions + bowling.sessions} label="Sessions" />
                    <Stat value={batting.balls} label="Shots" />
                    {bowls && <Stat value={shortOvers(bowling.balls)} label="Overs" />}
                    <Stat value={((batting.seconds + bowling.seconds) / 3600).toFixed(1)} label="Hours" />
                </StatRow>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({ bests: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
