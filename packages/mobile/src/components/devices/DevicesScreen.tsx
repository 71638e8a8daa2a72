import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { sensors as hub } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { selectRadio, selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Choice, DecorativeIcon, EmptyState, Hint, Loading, Notice, PressableCard, Screen, Text } from '../common';
import { LeftBeforeSession } from '../workload/LeftToday';
import { TYPE_OPTIONS } from './labels';
import { PlayerChoice } from './PlayerChoice';
import { RadioExplainer } from './RadioExplainer';
import { SensorRow } from './SensorRow';
import { SimulatorPanel } from './SimulatorPanel';
import { StartButton } from './StartButton';
import { useSensorScan } from './useSensorScan';
import { useSessionDraft, type DraftController } from './useSessionDraft';

const WHAT_TO_TRY = 'Check that the sensor is charged, switched on and close by, and that no other phone is connected to it.';
const ADD_A_SENSOR = { label: 'Add a sensor', onPress: () => void hub.choose() };
const LINKS = [
    { route: '/which-sensor', title: 'Which sensor?', hint: 'What to buy, and where to strap it' },
    { route: '/import', title: 'Import a recording', hint: 'From a watch or a phone that logs motion' },
] as const;

export function DevicesScreen() {
    const { colors } = useAppTheme();
    const sensors = useAppSelector(selectSensors);
    const radio = useAppSelector(selectRadio);
    const scan = useSensorScan();
    const draft = useSessionDraft();
    const problem = radio === 'ready' || radio === 'unknown' ? null : radio;

    return (
        <Screen title="Devices" footer={problem ? undefined : <Footer draft={draft} />}>
            {problem ? <RadioExplainer problem={problem} /> : <SensorList sensors={sensors} {...scan} />}
            {scan.focused ? <SimulatorPanel /> : null}
            {LINKS.map(({ route, title, hint }) => (
                <View key={route}>
                    <PressableCard onPress={() => router.navigate(route)}>
                        <View style={styles.fill}>
                            <Text variant="titleMedium">{title}</Text>
                            <Hint>{hint}</Hint>
                        </View>
                        <DecorativeIcon name="chevron-right" size={24} color={colors.onSurfaceVariant} />
                    </PressableCard>
                </View>
            ))}
        </Screen>
    );
}

interface ListProps {
    sensors: readonly Sensor[];
    focused: boolean;
    overdue: boolean;
}

function NoSensors({ overdue }: { overdue: boolean }) {
    if (hub.canChoose) {
        const message = 'Switch your sensor on and keep it close. Then pick it from the list that the browser shows.';
        return <EmptyState icon="radar" title="No sensor yet" message={message} action={ADD_A_SENSOR} />;
    }
    return overdue ? (
        <EmptyState icon="radar" title="No sensors found yet" message={WHAT_TO_TRY} />
    ) : (
        <Loading label="Looking for sensors" />
    );
}

function SensorList({ sensors, focused, overdue }: ListProps) {
    const color = useAppTheme().colors.onSurfaceVariant;
    if (sensors.length === 0) return <NoSensors overdue={overdue} />;

    const inUse = sensors.filter(({ status }) => status !== 'available').length;
    const full = inUse >= hub.mostInUse;
    const noneInRange = hub.canScan && inUse === 0 && sensors.every(({ rssi }) => rssi === null);
    const idleHint = hub.canScan ? 'Looking for sensors. Pick one to start.' : 'Switch your sensor on, then tap Connect.';
    return (
        <>
            <View style={styles.row}>
                <DecorativeIcon name="radar" size={18} color={color} />
                <Text variant="bodyMedium" style={[styles.fill, { color }]}>
                    {inUse > 0 ? 'Shake a sensor to see which it is.' : idleHint}
                </Text>
            </View>
            {sensors.map((sensor) => (
                <SensorRow key={sensor.id} sensor={sensor} canConnect={!full} visible={focused} />
            ))}
            {hub.canChoose && !full ? (
                <ActionButton kind="tonal" icon="plus" onPress={ADD_A_SENSOR.onPress}>
                    {ADD_A_SENSOR.label}
                </ActionButton>
            ) : null}
            {full && (hub.canChoose || sensors.length > inUse) ? (
                <Notice tone="info">Up to {hub.mostInUse} sensors record together.</Notice>
            ) : null}
            {overdue && noneInRange ? <Notice tone="info">None of your sensors is in range. {WHAT_TO_TRY}</Notice> : null}
        </>
    );
}

function Footer({ draft }: { draft: DraftController }) {
    return (
        <>
            {draft.isCoach && !draft.recording ? <PlayerChoice draft={draft} /> : null}
            {draft.label && !draft.recording ? <Text numberOfLines={1}>Label: {draft.label}</Text> : null}
            {draft.type === 'bowling' && !draft.recording ? <LeftBeforeSession playerId={draft.playerId} /> : null}
            {draft.recording ? null : (
                <View style={styles.row}>
                    <View style={styles.fill}>
                        <Choice
                            label="Session type"
                            hideLabel
                            value={draft.type}
                            options={TYPE_OPTIONS}
                            onChange={(type) => draft.change({ type })}
                        />
                    </View>
                    <ActionButton kind="text" onPress={() => router.navigate('/session/setup')}>
                        Edit
                    </ActionButton>
                </View>
            )}
            <StartButton draft={draft} label="Start session" onPress={() => void draft.start()} />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
});
