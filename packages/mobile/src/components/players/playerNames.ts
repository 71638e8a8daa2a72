import { type RosterPlayer, searchKey } from '@cricket/shared/contract';
import moment from 'moment';

const SKILLS = { batting: 'batter', bowling: 'bowler', allround: 'all-rounder' } as const;

/** What can tell namesakes apart, in the order in which a coach would use it. The last always does. */
const TRAITS: ((player: RosterPlayer) => string)[] = [
    ({ ageGroup }) => ageGroup ?? 'age not given',
    ({ primarySkill }) => SKILLS[primarySkill],
    ({ bowlingArm }) => `${bowlingArm}-arm`,
    ({ battingHand }) => `bats ${battingHand}-handed`,
    ({ lastSessionAt }) => (lastSessionAt ? `last played ${moment(lastSessionAt).format('D MMM')}` : 'no sessions yet'),
    ({ id }) => `no. ${id.slice(-4).toUpperCase()}`,
];

/** A player's name, and where others on the roster share it, what sets this one apart: "Sam Lee (U13)". */
export function distinctName(player: RosterPlayer, roster: readonly RosterPlayer[]): string {
    const key = searchKey(player.displayName);
    let alike = roster.filter(({ id, displayName }) => id !== player.id && searchKey(displayName) === key);
    const told: string[] = [];
    for (const trait of TRAITS) {
        const stillAlike = alike.filter((other) => trait(other) === trait(player));
        if (stillAlike.length < alike.length) told.push(trait(player));
        alike = stillAlike;
    }
    return told.length ? `${player.displayName} (${told.join(', ')})` : player.displayName;
}

/** Each player's distinct name, by id. */
export function distinctNames(roster: readonly RosterPlayer[]): Map<string, string> {
    const keys = roster.map(({ displayName }) => searchKey(displayName));
    const isShared = (key: string) => keys.indexOf(key) !== keys.lastIndexOf(key);
    return new Map(
        roster.map((player, index) => [player.id, isShared(keys[index]) ? distinctName(player, roster) : player.displayName])
    );
}
