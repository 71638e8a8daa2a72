import moment from 'moment';
import { Refusal } from '../../services/failure';
import { saveFile } from '../../services/saveFile';
import { sensors } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { ActionButton, Caption, Notice, useAttempt } from '../common';

/** Saves what the sensor has sent lately, as the file that `npm run analyse` replays. */
export function CaptureButton({ sensor: { id, kind } }: { sensor: Sensor }) {
    const { attempt, busy, failure } = useAttempt('capture', { what: 'The capture could not be saved.', inline: true });
    const save = async () => {
        const capture = sensors.capture(id);
        if (capture === null) throw new Refusal('This sensor has sent nothing yet. Connect it, and play a few swings first.');
        await saveFile(`${kind}-${moment().format('YYYY-MM-DD-HHmmss')}.jsonl`, 'application/octet-stream', capture);
    };
    return (
        <>
            <ActionButton kind="tonal" icon="tray-arrow-down" loading={busy} onPress={() => attempt(save)}>
                Save a capture
            </ActionButton>
            {failure ? (
                <Notice tone="error">{failure.message}</Notice>
            ) : (
                <Caption>
                    If the sensor misbehaves, send this to whoever looks after the app. It holds its last 5 minutes, and no names.
                </Caption>
            )}
        </>
    );
}
