import { LIMITS, sessionEditSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { selectRadio, selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Choice, Field, Screen, Section, Text } from '../common';
import { LeftBeforeSession } from '../workload/LeftToday';
import { MOUNT_LABELS, TYPE_OPTIONS } from './labels';
import { LowBatteryNotice } from './LowBatteryNotice';
import { PlayerChoice } from './PlayerChoice';
import { NoSensorNotice } from './RadioExplainer';
import { SensorPill } from './SensorPill';
import { StartButton } from './StartButton';
import { useSessionDraft } from './useSessionDraft';

const setupSchema = sessionEditSchema.pick(['label']);

export function SessionSetupScreen() {
    const draft = useSessionDraft();
    const radio = useAppSelector(selectRadio);
    const sensors = useAppSelector(selectSensors).filter(({ status }) => status !== 'available');
    const { control, handleSubmit, setValue } = useForm({
        resolver: yupResolver(setupSchema),
        defaultValues: { label: draft.label },
    });
    // The draft gets a copy, so the text is still there after a visit to Devices.
    const changeLabel = (label: string) => {
        setValue('label', label);
        draft.change({ label });
    };

    return (
        <Screen
            title="Session setup"
            footer={<StartButton draft={draft} label="Continue" onPress={handleSubmit(({ label }) => draft.start(label))} />}
        >
            <LowBatteryNotice sensors={sensors} />
            <Section>
                {draft.isCoach ? <PlayerChoice draft={draft} /> : null}
                <Choice
                    label="Session type"
                    value={draft.type}
                    options={TYPE_OPTIONS}
                    onChange={(type) => draft.change({ type })}
                />
                {draft.type === 'bowling' ? <LeftBeforeSession playerId={draft.playerId} /> : null}
                <Field
                    control={control}
                    name="label"
                    label="Label (optional)"
                    placeholder="Evening nets"
                    maxLength={LIMITS.labelLength}
                    returnKeyType="done"
                    onChangeText={changeLabel}
                />
            </Section>
            <Section
                title="Sensors"
                action={
                    <ActionButton kind="text" compact onPress={() => router.dismissTo('/devices')}>
                        Devices
                    </ActionButton>
                }
            >
                {sensors.map((sensor) => (
                    <View key={sensor.id} style={styles.sensor}>
                        <Text variant="bodyMedium" style={styles.name}>
                            {MOUNT_LABELS[sensor.mount]} · {sensor.name}
                        </Text>
                        <SensorPill sensor={sensor} />
                    </View>
                ))}
                {draft.hasSensor ? null : <NoSensorNotice radio={radio} />}
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sensor: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flex: 1 },
});
