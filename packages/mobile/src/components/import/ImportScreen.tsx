import type { Recording } from '@cricket/shared/recordings';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObserved } from '../../hooks/useObserved';
import { chooseFiles } from '../../services/import/chooseFiles';
import type { ImportChoices } from '../../services/import/importer';
import { importer } from '../../services/import/instance';
import { readFiles } from '../../services/import/readFiles';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Hint, Notice, Screen, Section, Text, useAttempt, useToast } from '../common';
import { FoundRecording } from './FoundRecording';
import { ImportFields, useImportChoices } from './ImportFields';
import { type RunningTask, useLongTask } from './useLongTask';

const TOOLS = [
    ['Sensor Logger', 'On a watch or a phone. Export the recording as a zip of CSV files.'],
    ['phyphox', 'Record the gyroscope and "acceleration with g" together. Export as CSV.'],
    ['SensorLog', 'Switch on device motion, and log as CSV.'],
    ['WitMotion for PC', 'Choose the CSV or text file that it records.'],
    ['Any other CSV', 'Its headers must name the time, the axes and their units, as in gyro x (deg/s).'],
];

export function ImportScreen() {
    const toast = useToast();
    const task = useLongTask('import', 'The recording could not be imported.');
    const chooser = useAttempt('import', { what: 'The files could not be opened.' });
    const [recording, setRecording] = useState<Recording | null>(null);
    const form = useImportChoices(recording);

    const choose = (what: 'files' | 'folder') =>
        chooser.attempt(async () => {
            const files = await chooseFiles(what);
            if (files.length === 0) return;
            setRecording(null);
            await task.run('Reading', async (onProgress) => setRecording(await readFiles(files, onProgress)));
        });

    const save = ({ samples }: Recording, choices: ImportChoices) =>
        task.run('Importing', async (onProgress) => {
            const { id, isNew } = await importer.add(samples, choices, onProgress);
            if (!isNew) toast.show({ tone: 'info', message: 'This recording was imported before. Here is its session.' });
            router.replace(`/session/${id}`);
        });

    function actions() {
        if (task.running) return <TaskProgress task={task.running} onCancel={task.cancel} />;
        const { choices, missing } = form;
        return recording ? (
            <>
                {missing ? <Hint>{missing}</Hint> : null}
                <ActionButton disabled={!choices} onPress={() => choices && void save(recording, choices)}>
                    Import
                </ActionButton>
            </>
        ) : (
            <>
                <ActionButton icon="file-delimited-outline" onPress={() => void choose('files')}>
                    Choose files
                </ActionButton>
                <ActionButton kind="text" onPress={() => void choose('folder')}>
                    Choose a folder
                </ActionButton>
            </>
        );
    }

    return (
        <Screen
            title="Import a recording"
            narrow
            footer={
                <>
                    {task.failure ? <Notice tone="error">{task.failure.message}</Notice> : null}
                    {actions()}
                </>
            }
        >
            {recording ? (
                <>
                    <FoundRecording recording={recording} onChange={task.running ? undefined : () => setRecording(null)} />
                    {task.running ? null : <ImportFields form={form} />}
                </>
            ) : (
                <Section title="From a watch or a phone">
                    <Text variant="bodyMedium">
                        Record at 100 Hz with the gyroscope and the accelerometer on, then choose the zip, the files or their
                        folder. Only motion is kept, never where you were.
                    </Text>
                    {TOOLS.map(([name, advice]) => (
                        <View key={name}>
                            <Text variant="labelLarge">{name}</Text>
                            <Hint>{advice}</Hint>
                        </View>
                    ))}
                </Section>
            )}
        </Screen>
    );
}

/** Paper's own bar animates each change on the thread that the task needs. */
function TaskProgress({ task, onCancel }: { task: RunningTask; onCancel: () => void }) {
    const { label } = task;
    const percent = useObserved(task.percent);
    const { colors } = useAppTheme();
    return (
        <>
            <Text variant="labelLarge">
                {label}… {percent}%
            </Text>
            <View
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
            >
                <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
            </View>
            <ActionButton kind="outlined" onPress={onCancel}>
                Cancel
            </ActionButton>
        </>
    );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
