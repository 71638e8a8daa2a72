import { cleanText, LIMITS, sessionEditSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { recorder } from '../../services/recorder/instance';
import { PLAYERS_A_NET } from '../../services/recorder/recorder';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { selectProfile } from '../../state/account/accountSlice';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { draftChanged, selectSessionDraft } from '../../state/sessionDraft/sessionDraftSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import {
    ActionButton,
    CardGrid,
    Choice,
    EmptyState,
    Field,
    FormModal,
    IconTarget,
    Notice,
    Screen,
    Section,
    Text,
    useAttempt,
} from '../common';
import { MOUNT_LABELS, TYPE_OPTIONS } from '../devices/labels';
import { LowBatteryNotice } from '../devices/LowBatteryNotice';
import { NoPlayersYet } from '../devices/PlayerChoice';
import { LIVE_PATH } from '../live/liveRoutes';
import { distinctName } from '../players/playerNames';
import { PlayerPicker } from '../players/PlayerPicker';
import { LeftBeforeSession } from '../workload/LeftToday';
import { freeSensors, isInUse, newPlace, type Place, toggled, withPlace } from './lineUp';
import { SensorChoice } from './SensorChoice';

const labelSchema = sessionEditSchema.pick(['label']);

/** Who is in the net, what each does, and which sensors they wear. */
export function NetSetupScreen() {
    const dispatch = useAppDispatch();
    const { attempt, busy } = useAttempt('start', { what: 'The nets could not start.' });
    const isCoach = useAppSelector((state) => selectProfile(state)?.role === 'coach');
    const recording = useAppSelector(selectIsRecording);
    const draft = useAppSelector(selectSessionDraft);
    const sensors = useAppSelector(selectSensors).filter(isInUse);
    const { data: roster = [] } = useTodaysRoster({ skip: !isCoach });
    const [picking, setPicking] = useState(false);
    const { control, handleSubmit, setValue } = useForm({
        resolver: yupResolver(labelSchema),
        defaultValues: { label: draft.label },
    });
    if (!isCoach) return <Redirect href="/devices" />;

    // A link can end, or a sensor be disconnected, after the choice was made.
    const lineUp = draft.lineUp.flatMap((place) => {
        const player = roster.find(({ id }) => id === place.playerId);
        const deviceIds = place.deviceIds.filter((deviceId) => sensors.some(({ id }) => id === deviceId));
        return player ? { ...place, playerName: player.displayName, deviceIds, name: distinctName(player, roster) } : [];
    });
    const places = lineUp.map(({ name, ...place }): Place => place);
    const setLineUp = (next: Place[]) => dispatch(draftChanged({ lineUp: next }));
    const remove = (id: string) => setLineUp(places.filter(({ playerId }) => playerId !== id));
    const toggle = (player: RosterRow) =>
        places.some(({ playerId }) => playerId === player.id)
            ? remove(player.id)
            : setLineUp([...places, newPlace(player, freeSensors(sensors, places))]);
    const start = handleSubmit(({ label = '' }) =>
        attempt(async () => {
            await recorder.addToNet(places.map((place) => ({ ...place, label: cleanText(label) })));
            router.dismissTo(LIVE_PATH);
            setLineUp([]);
        })
    );

    const choosePlayers = { label: 'Choose players', onPress: () => setPicking(true) };
    const footer =
        recording && !busy ? (
            <ActionButton icon="record-circle-outline" onPress={() => router.dismissTo(LIVE_PATH)}>
                Back to session
            </ActionButton>
        ) : (
            <ActionButton icon="play" disabled={places.length === 0} loading={busy} onPress={start}>
                Start nets
            </ActionButton>
        );

    return (
        <Screen title="Nets" footer={footer}>
            <Notice tone="neutral" action={{ label: 'Devices', onPress: () => router.dismissTo('/devices') }}>
                {sensorsText(sensors.length, freeSensors(sensors, places).length)}
            </Notice>
            {roster.length === 0 ? <NoPlayersYet /> : null}
            {roster.length > 0 && places.length === 0 ? (
                <EmptyState
                    icon="account-group"
                    title="Who is in the net?"
                    message="Each player gets their own session. You count the balls of a bowler who has no sensor."
                    action={choosePlayers}
                />
            ) : null}
            {places.length > 0 ? (
                <>
                    <CardGrid>
                        {places.map((place, position) => (
                            <PlaceCard
                                key={place.playerId}
                                name={lineUp[position].name}
                                place={place}
                                others={places.filter((other) => other !== place)}
                                worn={sensors.filter(({ id }) => place.deviceIds.includes(id))}
                                onChange={(changed) => setLineUp(withPlace(places, changed))}
                                onRemove={() => remove(place.playerId)}
                            />
                        ))}
                    </CardGrid>
                    <ActionButton kind="tonal" icon="account-plus" onPress={choosePlayers.onPress}>
                        {choosePlayers.label}
                    </ActionButton>
                    <Field
                        control={control}
                        name="label"
                        label="Label (optional)"
                        placeholder="Tuesday nets"
                        maxLength={LIMITS.labelLength}
                        returnKeyType="done"
                        onChangeText={(label) => {
                            setValue('label', label);
                            dispatch(draftChanged({ label }));
                        }}
                    />
                </>
            ) : null}
            {picking ? (
                <PlayerPicker
                    title="Who is in the net?"
                    upTo={PLAYERS_A_NET}
                    chosenIds={places.map(({ playerId }) => playerId)}
                    onChoose={toggle}
                    onClose={() => setPicking(false)}
                />
            ) : null}
        </Screen>
    );
}

function sensorsText(inUse: number, free: number): string {
    if (inUse === 0) return 'No sensor is connected.';
    return `${inUse} ${inUse === 1 ? 'sensor' : 'sensors'} connected, ${free || 'none'} free.`;
}

interface PlaceProps {
    name: string;
    place: Place;
    others: Place[];
    worn: Sensor[];
    onChange: (place: Place) => void;
    onRemove: () => void;
}

function PlaceCard({ name, place, others, worn, onChange, onRemove }: PlaceProps) {
    const [choosing, setChoosing] = useState(false);
    const close = () => setChoosing(false);
    const wearing = worn.map((sensor) => `${MOUNT_LABELS[sensor.mount]} · ${sensor.name}`).join(', ') || 'No sensor';
    const bowling = place.type === 'bowling';
    return (
        <View testID="net-place">
            <Section>
                <View style={styles.heading}>
                    <Text variant="titleMedium" role="heading" style={styles.name}>
                        {name}
                    </Text>
                    <IconTarget icon="close" label={`Remove ${name}`} onPress={onRemove} />
                </View>
                <Choice
                    label={`Session type for ${name}`}
                    hideLabel
                    value={place.type}
                    options={TYPE_OPTIONS}
                    onChange={(type) => onChange({ ...place, type })}
                />
                <ActionButton
                    kind="outlined"
                    icon={worn.length ? 'bluetooth' : 'bluetooth-off'}
                    accessibilityLabel={`Sensors of ${name}: ${wearing}`}
                    onPress={() => setChoosing(true)}
                >
                    {wearing}
                </ActionButton>
                {bowling && worn.length > 0 && worn.every(({ mount }) => mount === 'bat') ? (
                    <Notice tone="warning">This sensor is set for a bat. Tap it and choose Wrist or Forearm.</Notice>
                ) : null}
                <LowBatteryNotice sensors={worn} />
                {bowling ? <LeftBeforeSession playerId={place.playerId} /> : null}
            </Section>
            <FormModal visible={choosing} title={name} onDismiss={close} footer={<ActionButton onPress={close}>Done</ActionButton>}>
                <SensorChoice
                    deviceIds={place.deviceIds}
                    others={others}
                    onToggle={(id) => onChange({ ...place, deviceIds: toggled(place.deviceIds, id) })}
                    onLeave={close}
                />
            </FormModal>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -12 },
    name: { flex: 1 },
});
