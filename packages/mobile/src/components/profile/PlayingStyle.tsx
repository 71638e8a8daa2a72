import type { ProfileInput } from '@cricket/shared/contract';
import { ageGroupName, ageGroupOf, type Bowler, oversText } from '@cricket/shared/training';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { Tag } from '../common';

type Style = Pick<ProfileInput, 'primarySkill' | 'battingHand' | 'bowlingArm'> & Bowler;

const SKILL_NAMES = { batting: 'Batter', bowling: 'Bowler', allround: 'All-rounder' };
const SIDE_NAMES = { left: 'Left', right: 'Right' };

export function PlayingStyle({ of: player }: { of: Style }) {
    const { primarySkill, battingHand, bowlingArm, bowlingStyle, usualWeeklyDeliveries } = player;
    const ageGroup = ageGroupOf(player, useToday());
    return (
        <View style={styles.tags}>
            <Tag tone="primary">{SKILL_NAMES[primarySkill]}</Tag>
            <Tag>{`${SIDE_NAMES[battingHand]}-hand bat`}</Tag>
            <Tag>{`${SIDE_NAMES[bowlingArm]}-arm ${bowlingStyle === 'spin' ? 'spinner' : 'bowler'}`}</Tag>
            {ageGroup ? <Tag>{ageGroupName(ageGroup)}</Tag> : null}
            {usualWeeklyDeliveries ? <Tag>{`Usual week: ${oversText(usualWeeklyDeliveries)}`}</Tag> : null}
        </View>
    );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
