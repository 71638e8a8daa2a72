import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useLive, useRecorder } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Choice, FormModal, Hint, IconTarget, Text, useAttempt } from '../common';
import { TYPE_OPTIONS } from '../devices/labels';
import { countOf } from '../history/sessionText';
import { EndModal } from '../live/EndModal';
import { useEndSession } from '../live/useEndSession';
import { PlayerPicker } from '../players/PlayerPicker';
import { LeftBeforeSession } from '../workload/LeftToday';
import { freeSensors, newPlace, type Place, toggled } from './lineUp';
import { SensorChoice } from './SensorChoice';

function placeOf(recording: Recording): Place {
    const { details, deviceIds } = recording.state.get();
    return { playerId: details.playerId, playerName: details.playerName, type: details.type, deviceIds: deviceIds ?? [] };
}

/** What a player who is about to join will do, and wear. */
function JoinForm({ initial, onClose }: { initial: Place; onClose: () => void }) {
    const { recordings } = useRecorder();
    const { attempt, busy } = useAttempt('start', { what: 'The player could not join.' });
    const [place, setPlace] = useState(initial);
    const join = async () => {
        if (await attempt(() => recorder.addToNet([{ ...place, label: recordings[0]?.details.label ?? '' }]))) onClose();
    };
    const buttons = (
        <>
            <ActionButton icon="play" loading={busy} onPress={join}>
                Join the net
            </ActionButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </>
    );
    return (
        <FormModal visible title={place.playerName} onDismiss={onClose} footer={buttons}>
            <Choice
                label="Session type"
                hideLabel
                value={place.type}
                options={TYPE_OPTIONS}
                onChange={(type) => setPlace({ ...place, type })}
            />
            {place.type === 'bowling' ? <LeftBeforeSession playerId={place.playerId} /> : null}
            <SensorChoice
                deviceIds={place.deviceIds}
                others={recordings.map(placeOf)}
                onToggle={(id) => setPlace({ ...place, deviceIds: toggled(place.deviceIds, id) })}
                onLeave={onClose}
            />
        </FormModal>
    );
}

export function AddPlayer({ onClose }: { onClose: () => void }) {
    const places = useRecorder().recordings.map(placeOf);
    const sensors = useAppSelector(selectSensors);
    const [place, setPlace] = useState<Place | null>(null);
    if (place) return <JoinForm initial={place} onClose={onClose} />;
    return (
        <PlayerPicker
            title="Add a player"
            withoutIds={places.map(({ playerId }) => playerId)}
            onChoose={(player) => setPlace(newPlace(player, freeSensors(sensors, places)))}
            onClose={onClose}
        />
    );
}

/** One player's sensors and balls counted by hand, and their way out of the net. */
export function PlayerOptions({ recording, name, onClose }: { recording: Recording; name: string; onClose: () => void }) {
    const { recordings } = useRecorder();
    const { attempt } = useAttempt('recorder', { what: 'The sensor could not be handed over.' });
    const ending = useEndSession(recording);
    const deviceIds = useLive(recording, (live) => live.deviceIds) ?? [];
    const addedBalls = useLive(recording, (live) => live.addedBalls);
    const [passing, setPassing] = useState(false);
    const [newcomer, setNewcomer] = useState<Place | null>(null);
    const { type, playerId } = recording.details;
    const give = (ids: readonly string[], to: Recording | null) =>
        attempt(async () => ids.forEach((id) => recorder.giveSensor(id, to)));

    const passTo = async (player: RosterRow) => {
        const taker = recordings.find(({ details }) => details.playerId === player.id);
        if (!taker) setNewcomer({ ...newPlace(player, []), type, deviceIds });
        else if (await give(deviceIds, taker)) onClose();
    };

    if (ending.asking) return <EndModal recording={recording} ending={ending} />;
    if (newcomer) return <JoinForm initial={newcomer} onClose={onClose} />;
    if (passing) {
        return <PlayerPicker title="Pass it to" withoutIds={[playerId]} onChoose={passTo} onClose={() => setPassing(false)} />;
    }
    return (
        <FormModal visible title={name} onDismiss={onClose} footer={<ActionButton onPress={onClose}>Done</ActionButton>}>
            {deviceIds.length > 0 ? (
                <ActionButton kind="tonal" icon="swap-horizontal" onPress={() => setPassing(true)}>
                    {deviceIds.length > 1 ? 'Pass the sensors on' : 'Pass the sensor on'}
                </ActionButton>
            ) : null}
            <ActionButton kind="danger" icon="exit-run" onPress={ending.ask}>
                Leave the net
            </ActionButton>
            {type === 'bowling' ? (
                <View style={styles.row}>
                    <Text variant="bodyLarge" style={styles.fill}>
                        Counted by hand
                    </Text>
                    <IconTarget
                        icon="minus"
                        label="One ball fewer"
                        repeats
                        disabled={!addedBalls}
                        onPress={() => recording.addBalls(-1)}
                    />
                    <Text variant="titleMedium" aria-live="polite">
                        {addedBalls}
                    </Text>
                    <IconTarget icon="plus" label="One ball more" repeats onPress={() => recording.addBalls(1)} />
                </View>
            ) : null}
            <SensorChoice
                deviceIds={deviceIds}
                others={recordings.filter((other) => other !== recording).map(placeOf)}
                onToggle={(id) => void give([id], deviceIds.includes(id) ? null : recording)}
                onLeave={onClose}
            />
        </FormModal>
    );
}

function CountSoFar({ recording }: { recording: Recording }) {
    const { details, totals, addedBalls, sensors } = useLive(recording, (live) => live);
    return (
        <View style={styles.row}>
            <Text variant="bodyLarge" style={styles.fill}>
                {details.playerName}
            </Text>
            <Hint>{sensors.length || addedBalls ? countOf(details.type, totals.eventCount + addedBalls) : 'Nothing to save'}</Hint>
        </View>
    );
}

export function EndNets({ onClose }: { onClose: () => void }) {
    const { recordings } = useRecorder();
    const end = () => {
        onClose();
        // A failure to keep shows on the board, with Retry.
        recorder.keep().catch(() => {});
    };
    const buttons = (
        <>
            <ActionButton onPress={end}>End all sessions</ActionButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </>
    );
    return (
        <FormModal visible title="End the nets?" onDismiss={onClose} footer={buttons}>
            {recordings.map((recording) => (
                <CountSoFar key={recording.id} recording={recording} />
            ))}
            <Hint>Each session goes to its player. To discard one or change its player, end it from their own board first.</Hint>
        </FormModal>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
});
