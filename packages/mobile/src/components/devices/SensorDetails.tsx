import { DRIVERS } from '@cricket/shared/sensor';
import moment from 'moment';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sensors } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { MAX_NAME_LENGTH } from '../../services/sensors/sensorHub';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Field, FormModal, useConfirm } from '../common';
import { CaptureButton } from './CaptureButton';
import { Facts } from './Facts';
import { signalInWords } from './labels';

const UNKNOWN = '–';

export function SensorDetails({ sensor, onClose }: { sensor: Sensor; onClose(): void }) {
    const { id, kind, name, advertisedName, battery, rssi, firmware, check, remembered, status } = sensor;
    const { colors } = useAppTheme();
    const confirm = useConfirm();
    const { control, getValues } = useForm({ defaultValues: { name: name === advertisedName ? '' : name } });

    // However the dialog is left, the name that was typed is kept.
    const done = () => {
        if ((getValues('name') || advertisedName) !== name) sensors.rename(id, getValues('name'));
        onClose();
    };

    const forget = async () => {
        const message = 'This phone will forget its name and mount, and no longer connect to it unasked. Your sessions stay.';
        if (!(await confirm({ title: `Forget ${name}?`, message, confirmLabel: 'Forget', destructive: true }))) return;
        onClose();
        sensors.forget(id);
    };

    return (
        <FormModal visible title={name} onDismiss={done}>
            <Field
                control={control}
                name="name"
                label="Name"
                placeholder="Red strap"
                maxLength={MAX_NAME_LENGTH}
                returnKeyType="done"
                onSubmitEditing={done}
            />
            <Facts
                facts={{
                    Make: DRIVERS[kind].maker,
                    'Its own name': advertisedName,
                    Battery: battery === null ? UNKNOWN : `${battery}%`,
                    Signal: rssi === null ? UNKNOWN : `${rssi} dBm, ${signalInWords(rssi)}`,
                    Firmware: firmware ?? UNKNOWN,
                    'Last check': check
                        ? `${check.passed ? 'Passed' : 'Failed'}, ${moment(check.at).format('D MMM YYYY')}`
                        : 'Never',
                    'Unreadable messages': String(sensors.droppedFrames(id)),
                }}
            />
            <CaptureButton sensor={sensor} />
            <View style={styles.actions}>
                {remembered && status === 'available' ? (
                    <ActionButton kind="text" textColor={colors.error} onPress={forget}>
                        Forget
                    </ActionButton>
                ) : null}
                <ActionButton kind="text" onPress={done}>
                    Done
                </ActionButton>
            </View>
        </FormModal>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8, marginBottom: -8 },
});
