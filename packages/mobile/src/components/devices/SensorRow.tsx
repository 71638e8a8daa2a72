import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { sensors } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Choice, IconTarget, Notice, Section, useConfirm } from '../common';
import { isLowBattery, MOUNT_LABELS, MOUNT_OPTIONS } from './labels';
import { LowBatteryNotice } from './LowBatteryNotice';
import { MotionMeter } from './MotionMeter';
import { SensorPill } from './SensorPill';

const MOUNT_ICONS = { bat: 'cricket', wrist: 'watch', forearm: 'arm-flex-outline' };

interface Props {
    sensor: Sensor;
    canConnect: boolean;
    /** False under another screen, where the meter would take time from the live chart. */
    visible: boolean;
}

export function SensorRow({ sensor, canConnect, visible }: Props) {
    const { id, name, status, retrying, battery, rssi, mount, firmware, remembered } = sensor;
    const inUse = status === 'connected' || status === 'lost';
    const confirm = useConfirm();
    const forget = async () => {
        const message = 'This phone will no longer list it when it is out of range, or connect to it unasked. Your sessions stay.';
        if (await confirm({ title: `Forget ${name}?`, message, confirmLabel: 'Forget', destructive: true })) sensors.forget(id);
    };
    return (
        <View testID="sensor-row">
            <Section title={name} action={<SensorPill sensor={sensor} />}>
                <View style={styles.summary}>
                    <View style={styles.readings}>
                        <Reading icon={signalIcon(rssi)} label="Signal" value={rssi === null ? '–' : `${rssi} dBm`} />
                        <Reading
                            icon={batteryIcon(battery)}
                            label="Battery"
                            warn={isLowBattery(battery)}
                            value={battery === null ? '–' : `${battery}%`}
                        />
                        {inUse ? null : <Reading icon={MOUNT_ICONS[mount]} label="Mount" value={MOUNT_LABELS[mount]} />}
                    </View>
                    {status === 'available' && remembered ? (
                        <IconTarget icon="delete-outline" label={`Forget ${name}`} onPress={forget} />
                    ) : null}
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
                {inUse ? (
                    <View style={styles.motion}>
                        <MotionMeter sensorId={id} active={visible && status === 'connected'} />
                        {firmware ? <Reading icon="chip" label="Firmware" value={firmware} /> : null}
                    </View>
                ) : null}
                {inUse ? (
                    <Choice
                        label={`Mount for ${name}`}
                        hideLabel
                        value={mount}
                        options={MOUNT_OPTIONS}
                        onChange={(next) => sensors.setMount(id, next)}
                    />
                ) : null}
                {status === 'lost' ? (
                    <Notice tone="error" action={retrying ? undefined : { label: 'Reconnect', onPress: () => sensors.connect(id) }}>
                        {retrying ? 'No signal. Trying again every 5 seconds.' : 'No signal. Check that it is on and nearby.'}
                    </Notice>
                ) : null}
                <LowBatteryNotice sensors={[sensor]} />
            </Section>
        </View>
    );
}

function Reading({ icon, label, value, warn }: { icon: string; label: string; value: string; warn?: boolean }) {
    const { colors, tones } = useAppTheme();
    const color = warn ? tones.warning.text : colors.onSurfaceVariant;
    return (
        <View accessible role="group" aria-label={`${label} ${value === '–' ? 'unknown' : value}`} style={styles.reading}>
            <Icon source={icon} size={16} color={color} />
            <Text variant="bodyMedium" style={{ color }} numberOfLines={1}>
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
    motion: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    readings: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    reading: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
});
