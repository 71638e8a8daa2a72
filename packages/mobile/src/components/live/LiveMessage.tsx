import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { recorder } from '../../services/recorder/instance';
import { sensors } from '../../services/sensors/instance';
import { type LiveFrame, selectLive } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { fonts, scoreboard } from '../../styles/theme';
import { TYPE_WORDS } from '../history/sessionText';
import { toggledStatus } from '../summary/eventRules';
import { BoardButton } from './BoardButton';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { useSessionSensors } from './useSessionSensors';

function toggleLastEvent(): void {
    const event = recorder.state.get().live?.correctable;
    if (event) recorder.correct(event.id, toggledStatus(event));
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
export function LiveMessage({ live, signedIn }: { live: LiveFrame; signedIn: boolean }) {
    const lastEvent = useAppSelector((state) => selectLive(state)?.correctable?.status);
    const unreachable = useSessionSensors(live.sensors).filter(({ status, retrying }) => status === 'lost' && !retrying);
    const { one, reject } = TYPE_WORDS[live.details.type];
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
        const retry = () => void (live.status === 'stopped' ? recorder.keep().catch(() => {}) : recorder.save());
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
                    onPress={toggleLastEvent}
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
