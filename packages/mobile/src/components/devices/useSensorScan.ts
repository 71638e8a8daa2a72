import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { sensors } from '../../services/sensors/instance';
import { useToast } from '../common';

const PATIENCE_MS = 6000;

/** Scans for as long as the screen is in front. `overdue` means that a sensor in range would have been heard by now. */
export function useSensorScan() {
    const { show } = useToast();
    const [focused, setFocused] = useState(false);
    const [overdue, setOverdue] = useState(false);

    useFocusEffect(
        useCallback(() => {
            setFocused(true);
            const stopScan = sensors.scan();
            const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
            return () => {
                stopScan();
                clearTimeout(timer);
                setFocused(false);
                setOverdue(false);
            };
        }, [])
    );

    useFocusEffect(
        useCallback(() => {
            const complain = (message: string) => show({ tone: 'error', message });
            const stops = [
                sensors.notices.subscribe(complain),
                sensors.unreachable.subscribe(({ name }) => complain(`${name} did not answer. Bring it closer and try again.`)),
            ];
            return () => stops.forEach((stop) => stop());
        }, [show])
    );

    return { focused, overdue };
}
