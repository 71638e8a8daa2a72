import type { MotionEvent, Units } from '@cricket/shared/contract';
import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { useState } from 'react';
import { View } from 'react-native';
import { useLive, useLiveLater } from '../../hooks/useRecording';
import type { Player } from '../../hooks/useWorkload';
import type { Recording } from '../../services/recorder/recording';
import { pocketLocked } from '../../state/recording/boardSwitches';
import { ActionButton, Caption, FormModal, Hint, Text } from '../common';
import { eventClockText, TYPE_WORDS } from '../history/sessionText';
import { detectorsReason, toggledStatus } from '../summary/eventRules';
import { BoardButton } from './BoardButton';
import { BoardOptions } from './BoardOptions';
import { boardSheet, captionIn } from './boardStyles';
import { BoardText } from './Readings';

const ROWS_A_PAGE = 20;

function SetAsideModal({ recording, units, onClose }: { recording: Recording; units: Units; onClose: () => void }) {
    const styles = useStyles();
    const events = useLive(recording, (live) => live.setAside);
    const [shown, setShown] = useState(ROWS_A_PAGE);
    const { many, reject } = TYPE_WORDS[recording.details.type];
    const restore = (event: MotionEvent) => {
        if (events.length === 1) onClose();
        recording.correct(event.id, toggledStatus(event));
    };
    return (
        <FormModal visible title="Set aside" onDismiss={onClose}>
            <Hint>{`These are not counted as ${many}. The newest is first.`}</Hint>
            {events.slice(0, shown).map((event) => (
                <View key={event.id} style={styles.row}>
                    <View style={styles.fill}>
                        <Text variant="titleSmall">
                            {`${eventClockText(event)} · ${formatSpeed(event.peakSpeedKmh, units, event.clipped)} ${UNIT_LABEL[units]}`}
                        </Text>
                        <Caption>{detectorsReason(event) ?? reject}</Caption>
                    </View>
                    <ActionButton
                        kind="tonal"
                        accessibilityLabel={`Restore, ${eventClockText(event)}`}
                        onPress={() => restore(event)}
                    >
                        Restore
                    </ActionButton>
                </View>
            ))}
            {events.length > shown ? (
                <ActionButton kind="tonal" onPress={() => setShown(shown + ROWS_A_PAGE)}>
                    Show earlier ones
                </ActionButton>
            ) : null}
            <ActionButton kind="text" onPress={onClose}>
                Close
            </ActionButton>
        </FormModal>
    );
}

/** Corrections to the count, the pocket lock and the board's options. */
export function BoardActions({ recording, player, units }: { recording: Recording; player: Player | undefined; units: Units }) {
    const styles = useStyles();
    const { type, net } = recording.details;
    const onBoard = useLiveLater(recording, ({ correctable }) => correctable?.status);
    const setAsideCount = useLiveLater(recording, ({ setAside }) => setAside.length);
    const byHand = useLive(recording, ({ deviceIds }) => deviceIds?.length === 0);
    const anyAdded = useLive(recording, ({ addedBalls }) => addedBalls > 0);
    const [listing, setListing] = useState(false);
    const { one, reject } = TYPE_WORDS[type];
    const toggle = () => {
        const event = recording.state.get().correctable;
        if (event) recording.correct(event.id, toggledStatus(event));
    };

    return (
        <View style={styles.row}>
            {byHand && anyAdded ? (
                <BoardButton kind="quiet" stretches repeats label="Take one back" onPress={() => recording.addBalls(-1)} />
            ) : onBoard ? (
                <BoardButton
                    kind="quiet"
                    stretches
                    label={onBoard === 'setAside' ? `Count that ${one}` : reject}
                    onPress={toggle}
                />
            ) : byHand || setAsideCount ? null : (
                <BoardText style={[styles.fill, styles.hint]}>A {one} counts when it crosses the dashed line.</BoardText>
            )}
            {setAsideCount ? (
                <BoardButton kind="quiet" stretches label={`${setAsideCount} set aside`} onPress={() => setListing(true)} />
            ) : null}
            {net && type === 'bowling' ? (
                <BoardButton kind="quiet" stretches={byHand} repeats label="+1" onPress={() => recording.addBalls(1)} />
            ) : (
                <BoardButton
                    kind="quiet"
                    icon="lock-outline"
                    label="Pocket lock"
                    iconOnly={setAsideCount > 0}
                    onPress={() => pocketLocked.set(true)}
                />
            )}
            <BoardOptions target={player && !byHand ? { player, type, units } : undefined} />
            {listing ? <SetAsideModal recording={recording} units={units} onClose={() => setListing(false)} /> : null}
        </View>
    );
}

const useStyles = boardSheet((colours) => ({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', columnGap: 6 },
    fill: { flex: 1 },
    hint: { ...captionIn(colours), lineHeight: 14, paddingLeft: 2 },
}));
