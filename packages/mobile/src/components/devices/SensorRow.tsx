import { DRIVERS } from '@cricket/shared/sensor';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { sensors } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Choice, DecorativeIcon, Hint, Notice, Section, Text } from '../common';
import { CheckModal } from './CheckModal';
import { MOUNT_LABELS, MOUNT_OPTIONS, signalInWords } from './labels';
import { LowBatteryNotice } from './LowBatteryNotice';
import { MotionMeter } from './MotionMeter';
import { SensorDetails } from './SensorDetails';
import { SensorPill } from './SensorPill';

interface Props {
    sensor: Sensor;
    canConnect: boolean;
    /** False under another screen, where the meter would take time from the live chart. */
    visible: boolean;
}

const isInUse = ({ status }: Sensor) => status === 'connected' || status === 'lost';

/** A browser gives no signal strength, so a missing one is left out and not called weak. */
function summaryOf(sensor: Sensor): string {
    const { kind, battery, rssi, mount } = sensor;
    const parts = [
        kind !== 'reference' && DRIVERS[kind].maker,
        battery === null ? 'Battery –' : `${battery}%`,
        rssi !== null && `${signalInWords(rssi)} signal`,
        !isInUse(sensor) && MOUNT_LABELS[mount],
    ];
    // A line breaks between the parts only.
    return parts.flatMap((part) => (part ? part.replaceAll(' ', '\u00a0') : [])).join('\u00a0· ');
}

export function SensorRow({ sensor, canConnect, visible }: Props) {
    const { id, name, status, retrying, mount, problem, check } = sensor;
    const { colors, tones } = useAppTheme();
    const [open, setOpen] = useState<'details' | 'check' | null>(null);
    const close = () => setOpen(null);
    const inUse = isInUse(sensor);
    const summary = summaryOf(sensor);

    return (
        <View testID="sensor-row">
            <Section>
                <View style={styles.top}>
                    <Pressable
                        role="button"
                        aria-label={`Details of ${name}: ${summary}`}
                        onPress={() => setOpen('details')}
                        style={({ pressed }) => [styles.identity, pressed && styles.pressed]}
                    >
                        <View style={styles.nameLine}>
                            <Text variant="titleMedium" style={styles.name}>
                                {name}
                            </Text>
                            <DecorativeIcon name="chevron-right" size={20} color={colors.onSurfaceVariant} />
                        </View>
                        <Hint>{summary}</Hint>
                    </Pressable>
                    <View style={styles.link}>
                        <SensorPill sensor={sensor} />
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
                </View>
                {inUse ? (
                    <>
                        <View style={styles.motion}>
                            <MotionMeter sensorId={id} active={visible && status === 'connected'} />
                            <ActionButton
                                kind="text"
                                compact
                                icon={check?.passed ? 'check' : undefined}
                                textColor={check?.passed ? tones.success.text : undefined}
                                disabled={status !== 'connected'}
                                onPress={() => setOpen('check')}
                            >
                                {check?.passed ? 'Checked' : 'Check sensor'}
                            </ActionButton>
                        </View>
                        <Choice
                            label={`Mount for ${name}`}
                            hideLabel
                            value={mount}
                            options={MOUNT_OPTIONS}
                            onChange={(next) => sensors.setMount(id, next)}
                        />
                    </>
                ) : null}
                {status === 'lost' ? (
                    <Notice tone="error" action={retrying ? undefined : { label: 'Reconnect', onPress: () => sensors.connect(id) }}>
                        {retrying ? 'No signal. Trying again every 5 seconds.' : 'No signal. Check that it is on and nearby.'}
                    </Notice>
                ) : null}
                {problem ? <Notice tone="error">{problem}</Notice> : null}
                {status === 'connected' && check && !check.passed ? (
                    <Notice tone="warning">It failed its last check. {check.message}</Notice>
                ) : null}
                <LowBatteryNotice sensors={[sensor]} />
            </Section>
            {open === 'details' ? <SensorDetails sensor={sensor} onClose={close} /> : null}
            {open === 'check' ? <CheckModal sensor={sensor} onClose={close} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', gap: 8 },
    identity: { flex: 1, minHeight: 48, gap: 2 },
    pressed: { opacity: 0.6 },
    nameLine: { flexDirection: 'row', alignItems: 'center' },
    name: { flexShrink: 1 },
    link: { alignItems: 'flex-end', marginBottom: -12 },
    motion: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 8,
        marginBottom: -6,
    },
});
