import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SENSORS_A_PLAYER } from '../../services/recorder/recording';
import { sensors as hub } from '../../services/sensors/instance';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { Choice, Hint, Notice, OptionRow } from '../common';
import { MOUNT_OPTIONS, STATUS_LABELS } from '../devices/labels';
import { MotionMeter } from '../devices/MotionMeter';
import { isInUse, type Place } from './lineUp';

interface Props {
    deviceIds: readonly string[];
    /** The other players, so that each sensor can say who has it. */
    others: readonly Pick<Place, 'playerName' | 'deviceIds'>[];
    onToggle: (deviceId: string) => void;
    /** Closes the dialog that this is in. */
    onLeave: () => void;
}

/** Which sensors a player wears, and where. Ticking another player's takes it from them. */
export function SensorChoice({ deviceIds, others, onToggle, onLeave }: Props) {
    const sensors = useAppSelector(selectSensors).filter((sensor) => isInUse(sensor) || deviceIds.includes(sensor.id));
    const openDevices = () => {
        onLeave();
        router.navigate('/devices');
    };
    if (sensors.length === 0) {
        return <Notice action={{ label: 'Devices', onPress: openDevices }}>No sensor is connected.</Notice>;
    }

    return (
        <View role="group" aria-label="Sensors">
            <Hint>Shake a sensor to see which it is.</Hint>
            {sensors.map(({ id, name, mount, status }) => {
                const checked = deviceIds.includes(id);
                const holder = others.find((other) => other.deviceIds.includes(id));
                const whose = checked ? null : holder ? `Now with ${holder.playerName}` : 'Free';
                const detail = [whose, status !== 'connected' && STATUS_LABELS[status]].filter(Boolean).join(' · ');
                return (
                    <View key={id} style={checked && styles.worn}>
                        <OptionRow
                            role="checkbox"
                            label={name}
                            detail={detail}
                            checked={checked}
                            disabled={!checked && deviceIds.length >= SENSORS_A_PLAYER}
                            onPress={() => onToggle(id)}
                        >
                            {detail ? <Hint>{detail}</Hint> : null}
                            <View style={styles.meter}>
                                <MotionMeter sensorId={id} active={status === 'connected'} />
                            </View>
                        </OptionRow>
                        {checked ? (
                            <Choice
                                label={`Mount for ${name}`}
                                hideLabel
                                value={mount}
                                options={MOUNT_OPTIONS}
                                onChange={(next) => hub.setMount(id, next)}
                            />
                        ) : null}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    worn: { gap: 4, marginBottom: 8 },
    meter: { flexDirection: 'row' },
});
