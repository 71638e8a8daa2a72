import { StyleSheet, View } from 'react-native';
import { Notice } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { BoardButton } from './BoardButton';
import type { LiveController } from './useLiveSession';

/** One row under the chart: whatever most needs the user's attention, else the correction of the last event. */
export function LiveMessage({ controller }: { controller: LiveController }) {
    const { live, unreachable, reconnect, openDevices, retrySave, toggleLastEvent } = controller;
    const { one, reject } = TYPE_WORDS[live.details.type];
    const reconnectAction = unreachable.length ? { label: 'Reconnect', onPress: reconnect } : undefined;

    if (live.saveFailed) {
        return (
            <Notice tone="error" action={{ label: 'Retry', onPress: retrySave }}>
                Could not save. Free some storage and keep the app open.
            </Notice>
        );
    }
    if (live.status === 'waiting') {
        return (
            <Notice tone="warning" action={reconnectAction ?? (openDevices && { label: 'Devices', onPress: openDevices })}>
                No signal. Resumes when a sensor is back.
            </Notice>
        );
    }
    const counted = live.correctable?.status !== 'setAside';
    return (
        <View style={styles.row}>
            {live.correctable ? (
                <BoardButton
                    kind="quiet"
                    icon={counted ? 'undo' : 'redo'}
                    label={counted ? reject : `Count that ${one}`}
                    onPress={toggleLastEvent}
                />
            ) : null}
            {reconnectAction ? <BoardButton kind="quiet" icon="bluetooth-connect" {...reconnectAction} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 48, flexDirection: 'row', justifyContent: 'space-evenly' },
});
