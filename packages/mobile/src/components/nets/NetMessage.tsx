import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useLiveAll } from '../../hooks/useRecording';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { sensors as hub } from '../../services/sensors/instance';
import { openSettingsFor } from '../../services/sensors/systemSettings';
import { selectRadio, selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { fonts, scoreboard } from '../../styles/theme';
import { useAttempt } from '../common';
import { BoardButton } from '../live/BoardButton';
import { boardStyles, MAX_TEXT_SCALE } from '../live/boardStyles';

function Alert({ color, text, children }: { color: string; text: string; children?: ReactNode }) {
    return (
        <View role="alert" style={[boardStyles.panel, styles.alert, { borderColor: color }]}>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.text, { color }]}>
                {text}
            </Text>
            {children}
        </View>
    );
}

/** Under the tiles: whatever about the whole net needs the coach's attention. One player's lost sensor shows on their tile. */
export function NetMessage({ recordings }: { recordings: readonly Recording[] }) {
    const saveFailed = useLiveAll(recordings, (all) => all.some((live) => live.saveFailed));
    const samplesGivenUp = useLiveAll(recordings, (all) => all.some((live) => live.samplesGivenUp));
    const worn = useLiveAll(recordings, (all) => all.flatMap(({ deviceIds }) => deviceIds ?? []).join('\n')).split('\n');
    const { attempt } = useAttempt('sensors', { what: 'Settings did not open.' });
    const radio = useAppSelector(selectRadio);
    const down = useAppSelector(selectSensors).filter(({ id, status }) => worn.includes(id) && status !== 'connected');
    const givenUp = down.filter(({ status, retrying }) => status !== 'connecting' && !retrying);

    if (saveFailed) {
        // Another failure leaves this showing.
        const retry = (recording: Recording) =>
            void (recording.state.get().status === 'stopped' ? recorder.keep(recording.id).catch(() => {}) : recording.save());
        return (
            <Alert color={scoreboard.bad} text="Could not save. Free some storage and keep the app open.">
                <BoardButton kind="quiet" icon="refresh" label="Retry" onPress={() => recordings.forEach(retry)} />
            </Alert>
        );
    }
    if (down.length > 0 && (radio === 'off' || radio === 'denied')) {
        return (
            <Alert color={scoreboard.amber} text={radio === 'off' ? 'Bluetooth is off.' : 'The app may no longer use Bluetooth.'}>
                {Platform.OS === 'web' ? null : (
                    <BoardButton
                        kind="quiet"
                        icon="cog"
                        label="Settings"
                        onPress={() => void attempt(() => openSettingsFor(radio))}
                    />
                )}
            </Alert>
        );
    }
    if (givenUp.length > 0) {
        return (
            <Alert color={scoreboard.amber} text={`No signal from ${givenUp.map(({ name }) => name).join(', ')}.`}>
                <BoardButton
                    kind="quiet"
                    icon="bluetooth-connect"
                    label="Reconnect"
                    onPress={() => givenUp.forEach(({ id }) => hub.connect(id))}
                />
            </Alert>
        );
    }
    return samplesGivenUp ? (
        <Alert color={scoreboard.amber} text="Storage is full. Counts and speeds are still saved, but not the raw motion." />
    ) : null;
}

const styles = StyleSheet.create({
    alert: { minHeight: 50, flexDirection: 'row', alignItems: 'center', columnGap: 8, paddingLeft: 12 },
    text: { flex: 1, fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
});
