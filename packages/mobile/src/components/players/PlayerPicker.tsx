import { isJunior } from '@cricket/shared/training';
import { useState } from 'react';
import { View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useRecorder } from '../../hooks/useRecording';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, FormModal, Hint, OptionRow, Text } from '../common';
import { leftText } from '../workload/loadText';
import { distinctName } from './playerNames';
import { matchesSearch, PlayerSearch } from './PlayerSearch';

interface Props {
    title: string;
    chosenIds?: readonly string[];
    /** Players who cannot be chosen here. */
    withoutIds?: readonly string[];
    /** Up to this many can be ticked, and the button reads Done. */
    upTo?: number;
    /** When several can be ticked, it is called to untick one too. */
    onChoose: (player: RosterRow) => void;
    onClose: () => void;
}

function loadOf({ ageGroup, primarySkill, deliveriesLast7Days, loadIsCurrent, ballsLeftToday, leftReason }: RosterRow): string {
    const bowls = loadIsCurrent && (primarySkill !== 'batting' || deliveriesLast7Days > 0);
    const left = `${leftText({ balls: ballsLeftToday, reason: leftReason })}${ballsLeftToday ? ' left today' : ''}`;
    return [isJunior(ageGroup) && ageGroup, bowls && left].filter(Boolean).join(' · ');
}

/** The one way to choose from a coach's players. The search and the button stay in place while the list scrolls. */
export function PlayerPicker({ title, chosenIds = [], withoutIds = [], upTo, onChoose, onClose }: Props) {
    const { tones } = useAppTheme();
    const { data: roster = [] } = useTodaysRoster();
    // The roster knows nothing yet of what they are bowling now.
    const beingRecorded = useRecorder().recordings.map(({ details }) => details.playerId);
    const [search, setSearch] = useState('');
    const full = upTo !== undefined && chosenIds.length >= upTo;
    const options = roster
        .filter(({ id }) => !withoutIds.includes(id))
        .map((player) => ({
            player,
            name: distinctName(player, roster),
            load: beingRecorded.includes(player.id) ? 'Being recorded' : loadOf(player),
        }))
        .filter(({ name }) => matchesSearch(name, search))
        .sort((a, b) => a.name.localeCompare(b.name));

    return (
        <FormModal
            visible
            title={title}
            onDismiss={onClose}
            header={<PlayerSearch value={search} onChange={setSearch} />}
            footer={
                <>
                    {full ? <Hint>That is the most: {upTo} players.</Hint> : null}
                    <ActionButton kind={upTo ? 'filled' : 'text'} onPress={onClose}>
                        {upTo ? 'Done' : 'Cancel'}
                    </ActionButton>
                </>
            }
        >
            {options.length === 0 ? (
                <Hint>{search ? 'No player has that name.' : 'There is no other player to choose.'}</Hint>
            ) : null}
            <View role={upTo ? 'group' : 'radiogroup'} aria-label="Players">
                {options.map(({ player, name, load }) => (
                    <OptionRow
                        key={player.id}
                        role={upTo ? 'checkbox' : 'radio'}
                        label={name}
                        detail={[player.atRisk && 'injury risk', load].filter(Boolean).join(', ')}
                        checked={chosenIds.includes(player.id)}
                        disabled={full && !chosenIds.includes(player.id)}
                        onPress={() => onChoose(player)}
                    >
                        {load ? <Hint>{load}</Hint> : null}
                        {player.atRisk ? (
                            <Text variant="labelMedium" style={{ color: tones.error.text }}>
                                Injury risk
                            </Text>
                        ) : null}
                    </OptionRow>
                ))}
            </View>
        </FormModal>
    );
}
