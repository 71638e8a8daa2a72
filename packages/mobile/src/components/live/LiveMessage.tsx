import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLive, useLiveFrame } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { sensors } from '../../services/sensors/instance';
import { fonts, scoreboard } from '../../styles/theme';
import { useToast } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { toggledStatus } from '../summary/eventRules';
import { BoardButton } from './BoardButton';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { useSessionSensors } from './useSessionSensors';

function toggleLastEvent(recording: Recording): void {
    const event = recording.state.get().correctable;
    if (event) recording.correct(event.id, toggledStatus(event));
}

function Alert({ color, text, children }: { color: string; text: string; children: ReactNode }) {
    return (
        <View role="alert" style={[styles.row, boardStyles.panel, styles.alert, { borderColor: color }]}>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.text, { color }]}>
                {text}
            </Text>
            {children}
        </View>
    );
}

/** One row under the chart: whatever most needs the user's attention, else the correction of the last event. */
export function LiveMessage({ recording, signedIn }: { recording: Recording; signedIn: boolean }) {
    const live = useLiveFrame(recording);
    const lastEvent = useLive(recording, ({ correctable }) => correctable?.status);
    const unreachable = useSessionSensors(recording).filter(({ status, retrying }) => status === 'lost' && !retrying);
    const { one, reject } = TYPE_WORDS[live.details.type];
    const { show } = useToast();
    // In a browser Reconnect opens the chooser, which may refuse.
    useFocusEffect(useCallback(() => sensors.notices.subscribe((message) => show({ tone: 'error', message })), [show]));
    const reconnect = unreachable.length ? (
        <BoardButton
            kind="quiet"
            icon="bluetooth-connect"
            label="Reconnect"
            onPress={() => unreachable.forEach(({ id }) => sensors.connect(id))}
        />
    ) : null;

    if (live.saveFailed) {
        // Another failure leaves this showing.
        const retry = () => void (live.status === 'stopped' ? recorder.keep(recording.id).catch(() => {}) : recording.save());
        return (
            <Alert color={scoreboard.bad} text="Could not save. Free some storage and keep the app open.">
                <BoardButton kind="quiet" icon="refresh" label="Retry" onPress={retry} />
            </Alert>
        );
    }
    if (live.status === 'waiting') {
        const openDevices = <BoardButton kind="quiet" icon="bluetooth" label="Devices" onPress={() => router.push('/devices')} />;
        const advice = reconnect ? 'Check the sensor, then tap Reconnect.' : 'Resumes when a sensor is back.';
        return (
            <Alert color={scoreboard.amber} text={`No signal. ${advice}`}>
                {reconnect ?? (signedIn && openDevices)}
            </Alert>
        );
    }
    const setAside = lastEvent === 'setAside';
    return (
        <View style={styles.row}>
            {lastEvent ? (
                <BoardButton
                    kind="quiet"
                    icon={setAside ? 'redo' : 'undo'}
                    label={setAside ? `Count that ${one}` : reject}
                    onPress={() => toggleLastEvent(recording)}
                />
            ) : (
                reconnect === null && (
                    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.hint}>
                        A {one} counts when it crosses the dashed line.
                    </Text>
                )
            )}
            {reconnect}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', columnGap: 8 },
    alert: { paddingLeft: 12 },
    text: { flex: 1, fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
    hint: { color: scoreboard.dim, fontFamily: fonts.regular, fontSize: 13, textAlign: 'center' },
});
