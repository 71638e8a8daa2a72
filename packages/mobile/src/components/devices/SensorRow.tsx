import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { sensors } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Choice, Notice, Section } from '../common';
import { MOUNT_LABELS, MOUNT_OPTIONS } from './labels';
import { MotionMeter } from './MotionMeter';
import { SensorPill } from './SensorPill';

const LOW_BATTERY_PERCENT = 20;

interface Props {
    sensor: Sensor;
    canConnect: boolean;
    /** A recording keeps the mounts that it started with. */
    mountLocked: boolean;
    /** False under another screen, where the meter would take time from the live chart. */
    visible: boolean;
}

export function SensorRow({ sensor, canConnect, mountLocked, visible }: Props) {
    const { id, name, status, retrying, battery, rssi, mount, firmware } = sensor;
    const inUse = status === 'connected' || status === 'lost';
    const choosingMount = inUse && !mountLocked;
    return (
        <View testID="sensor-row">
            <Section title={name} action={<SensorPill sensor={sensor} />}>
                <View style={styles.summary}>
                    <View style={styles.readings}>
                        <Reading icon={signalIcon(rssi)} label="Signal" value={rssi === null ? '–' : `${rssi} dBm`} />
                        <Reading icon={batteryIcon(battery)} label="Battery" value={battery === null ? '–' : `${battery}%`} />
                        {choosingMount ? null : <Reading label="Mount" value={MOUNT_LABELS[mount]} />}
                        {inUse && firmware ? <Reading icon="chip" label="Firmware" value={firmware} /> : null}
                    </View>
                    {status === 'available' ? (
                        <ActionButton kind="text" compact disabled={!canConnect} onPress={() => sensors.connect(id)}>
                            Connect
                        </ActionButton>
                    ) : (
                        <ActionButton kind="text" compact onPress={() => sensors.disconnect(id)}>
                            {inUse ? 'Disconnect' : 'Cancel'}
                        </ActionButton>
                    )}
                </View>
                {inUse ? <MotionMeter sensorId={id} active={visible && status === 'connected'} /> : null}
                {choosingMount ? (
                    <Choice
                        label={`Mount for ${name}`}
                        hideLabel
                        value={mount}
                        options={MOUNT_OPTIONS}
                        onChange={(next) => sensors.setMount(id, next)}
                    />
                ) : null}
                {status === 'lost' ? (
                    <Notice
                        tone="error"
                        action={retrying ? undefined : { label: 'Reconnect', onPress: () => sensors.reconnect(id) }}
                    >
                        {retrying ? 'No signal. Trying again every 5 seconds.' : 'No signal. Check that it is on and nearby.'}
                    </Notice>
                ) : null}
                {status === 'connected' && battery !== null && battery <= LOW_BATTERY_PERCENT ? (
                    <Notice tone="warning">Low battery. It may not last the session.</Notice>
                ) : null}
            </Section>
        </View>
    );
}

function Reading({ icon, label, value }: { icon?: string; label: string; value: string }) {
    const color = useAppTheme().colors.onSurfaceVariant;
    return (
        <View accessible aria-label={`${label} ${value === '–' ? 'unknown' : value}`} style={styles.reading}>
            {icon ? <Icon source={icon} size={16} color={color} /> : null}
            <Text variant="bodyMedium" style={{ color }}>
                {value}
            </Text>
        </View>
    );
}

function signalIcon(rssi: number | null): string {
    if (rssi === null) return 'signal-cellular-outline';
    return `signal-cellular-${rssi > -60 ? 3 : rssi > -75 ? 2 : 1}`;
}

function batteryIcon(percent: number | null): string {
    if (percent === null) return 'battery-unknown';
    return percent >= 95 ? 'battery' : `battery-${Math.max(10, Math.round(percent / 10) * 10)}`;
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginRight: -8 },
    readings: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
    reading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
