import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { simulator } from '../../services/sensors/instance';
import type { MockTransport } from '../../services/sensors/mock/mockTransport';
import { darkTheme, fonts, lightTheme, scoreboard, useAppTheme } from '../../styles/theme';
import { ActionButton, FormModal, Text } from '../common';
import { useBoardColours } from '../live/boardStyles';
import { useSimulatorControls } from './useSimulatorControls';

/** Drives the mock sensors by hand. Nothing is drawn in a build without them. */
export function SimulatorPanel({ onScoreboard = false }: { onScoreboard?: boolean }) {
    return simulator ? <Panel mock={simulator} onScoreboard={onScoreboard} /> : null;
}

function Panel({ mock, onScoreboard }: { mock: MockTransport; onScoreboard: boolean }) {
    const theme = useAppTheme();
    const board = useBoardColours();
    const boardTheme = board === scoreboard ? darkTheme : lightTheme;
    const { text, tint } = onScoreboard ? { text: board.dim, tint: board.ground } : theme.tones.warning;
    const [open, setOpen] = useState(false);
    const { caption, main, more } = useSimulatorControls(mock);

    return (
        <View testID="simulator" style={[styles.strip, { backgroundColor: tint, borderColor: text }]}>
            <Text style={[styles.caption, { color: text }]}>{caption}</Text>
            <ThemeProvider theme={onScoreboard ? boardTheme : theme}>
                {[...main, { label: 'More', disabled: false, run: () => setOpen(true) }].map(({ label, disabled, run }) => (
                    <ActionButton
                        key={label}
                        kind="text"
                        compact

                        textColor={text}
                        disabled={disabled}
                        onPress={run}
                    >
                        {label}
                    </ActionButton>
                ))}
            </ThemeProvider>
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
