import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { simulator } from '../../services/sensors/instance';
import type { MockTransport } from '../../services/sensors/mock/mockTransport';
import { fonts, useAppTheme } from '../../styles/theme';
import { ActionButton, FormModal } from '../common';
import { useSimulatorControls } from './useSimulatorControls';

/** Drives the mock sensors by hand. Nothing is drawn in a build without them. */
export function SimulatorPanel() {
    return simulator ? <Panel mock={simulator} /> : null;
}

function Panel({ mock }: { mock: MockTransport }) {
    const { text, tint } = useAppTheme().tones.warning;
    const [open, setOpen] = useState(false);
    const { caption, main, more } = useSimulatorControls(mock);

    return (
        <View testID="simulator" style={[styles.strip, { backgroundColor: tint, borderColor: text }]}>
            <Text style={[styles.caption, { color: text }]}>{caption}</Text>
            {[...main, { label: 'More', disabled: false, run: () => setOpen(true) }].map(({ label, disabled, run }) => (
                <ActionButton key={label} kind="text" compact textColor={text} disabled={disabled} onPress={run}>
                    {label}
                </ActionButton>
            ))}
            <FormModal visible={open} title="Simulator" onDismiss={() => setOpen(false)}>
                <Text variant="bodyMedium">
                    These act on the mock sensors only. What they record is saved like any other session.
                </Text>
                {more.map(({ label, icon, disabled, run }) => (
                    <ActionButton
                        key={label}
                        kind="tonal"
                        icon={icon}
                        disabled={disabled}
                        onPress={() => {
                            setOpen(false);
                            run();
                        }}
                    >
                        {label}
                    </ActionButton>
                ))}
                <ActionButton kind="text" onPress={() => setOpen(false)}>
                    Close
                </ActionButton>
            </FormModal>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        paddingLeft: 12,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: 8,
    },
    caption: { flexGrow: 1, fontFamily: fonts.bold, fontSize: 12 },
});
