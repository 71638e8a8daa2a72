import { type Arrival, checkSensor, type CheckState } from '@cricket/shared/sensor';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { repeat, systemClock } from '../../services/clock';
import { sensors, simulator } from '../../services/sensors/instance';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, DecorativeIcon, FormModal, Text } from '../common';
import { CaptureButton } from './CaptureButton';
import { MotionMeter } from './MotionMeter';

const JUDGE_EVERY_MS = 250;

const STAGES = {
    still: { icon: 'hand-back-right-outline', tone: 'primary', title: 'Hold it still' },
    turn: { icon: 'rotate-3d-variant', tone: 'primary', title: 'Now turn it over' },
    passed: { icon: 'check', tone: 'success', title: 'Ready to play' },
    failed: { icon: 'alert-outline', tone: 'error', title: 'Something is wrong' },
    unfinished: { icon: 'timer-sand-complete', tone: 'warning', title: 'The check did not finish' },
} as const;

const STEPS = {
    still: { step: 'Step 1 of 2', message: 'A bench or the ground is steadier than a hand.' },
    turn: { step: 'Step 2 of 2', message: 'Turn it slowly upside down, and keep it still again.' },
};

/** Listens to the sensor until there is a verdict, which the sensor's row remembers. */
function useSensorCheck(sensorId: string): CheckState {
    const [state, setState] = useState<CheckState>({ stage: 'still' });
    useEffect(() => {
        const startedAt = systemClock.monotonic();
        const arrivals: Arrival[] = [];
        const stopListening = sensors.onSample((id, sample, arrivedAtMs) => {
            if (id === sensorId) arrivals.push({ sample, atMs: arrivedAtMs - startedAt });
        });
        const stopJudging = repeat(systemClock, JUDGE_EVERY_MS, () => {
            const next = checkSensor(arrivals, systemClock.monotonic() - startedAt);
            setState((shown) => (shown.stage === next.stage ? shown : next));
            if (!('message' in next)) return;
            stop();
            if (next.stage !== 'unfinished') sensors.setCheck(sensorId, { passed: next.stage === 'passed', message: next.message });
        });
        const stop = () => {
            stopListening();
            stopJudging();
        };
        return stop;
    }, [sensorId]);
    return state;
}

export function CheckModal({ sensor, onClose }: { sensor: Sensor; onClose(): void }) {
    const [round, setRound] = useState(0);
    return (
        <FormModal visible title={`Check ${sensor.name}`} onDismiss={onClose}>
            <Check key={round} sensor={sensor} onAgain={() => setRound(round + 1)} onClose={onClose} />
        </FormModal>
    );
}

function Check({ sensor, onAgain, onClose }: { sensor: Sensor; onAgain(): void; onClose(): void }) {
    const state = useSensorCheck(sensor.id);
    const { icon, tone, title } = STAGES[state.stage];
    const { text, tint } = useAppTheme().tones[tone];
    const { step, message } = 'message' in state ? { ...state, step: null } : STEPS[state.stage];

    return (
        <>
            <View role="status" aria-live="polite" style={styles.stage}>
                <View style={[styles.badge, { backgroundColor: tint }]}>
                    <DecorativeIcon name={icon} size={40} color={text} />
                </View>
                {step ? <Caption>{step}</Caption> : null}
                <Text variant="titleLarge" style={styles.centred}>
                    {title}
                </Text>
                <Text variant="bodyMedium" style={styles.centred}>
                    {message}
                </Text>
            </View>
            {step ? <MotionMeter sensorId={sensor.id} active /> : null}
            {state.stage === 'turn' && simulator?.owns(sensor.id) ? (
                <ActionButton kind="outlined" onPress={() => simulator?.turnOver()}>
                    Simulate a turn
                </ActionButton>
            ) : null}
            {state.stage === 'failed' || state.stage === 'unfinished' ? (
                <ActionButton onPress={onAgain}>Check again</ActionButton>
            ) : null}
            {state.stage === 'failed' ? <CaptureButton sensor={sensor} /> : null}
            <ActionButton kind={state.stage === 'passed' ? 'filled' : 'text'} onPress={onClose}>
                {step ? 'Cancel' : 'Done'}
            </ActionButton>
        </>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: 'center', gap: 6, paddingVertical: 8 },
    badge: { width: 80, height: 80, borderRadius: 40, alignItems: 'center', justifyContent: 'center', marginBottom: 6 },
    centred: { textAlign: 'center' },
});
