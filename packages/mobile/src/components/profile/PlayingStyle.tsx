import type { ProfileInput } from '@cricket/shared/contract';
import { oversText } from '@cricket/shared/training';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../common';

type Style = Pick<ProfileInput, 'primarySkill' | 'battingHand' | 'bowlingArm' | 'usualWeeklyDeliveries'>;

const SKILL_NAMES = { batting: 'Batter', bowling: 'Bowler', allround: 'All-rounder' };
const SIDE_NAMES = { left: 'Left', right: 'Right' };

export function PlayingStyle({ of: { primarySkill, battingHand, bowlingArm, usualWeeklyDeliveries } }: { of: Style }) {
    return (
        <View style={styles.tags}>
            <Tag tone="primary">{SKILL_NAMES[primarySkill]}</Tag>
            <Tag>{`${SIDE_NAMES[battingHand]}-hand bat`}</Tag>
            <Tag>{`${SIDE_NAMES[bowlingArm]}-arm bowler`}</Tag>
            {usualWeeklyDeliveries ? <Tag>{`Usual week: ${oversText(usualWeeklyDeliveries)}`}</Tag> : null}
        </View>
    );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
