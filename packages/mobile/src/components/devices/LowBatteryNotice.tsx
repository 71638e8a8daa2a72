import type { Sensor } from '../../services/sensors/sensorFeed';
import { Notice } from '../common';
import { isLowBattery, MOUNT_LABELS } from './labels';

export function LowBatteryNotice({ sensors }: { sensors: readonly Sensor[] }) {
    const low = sensors.filter(({ status, battery }) => status === 'connected' && isLowBattery(battery));
    if (low.length === 0) return null;
    const levels = low.map(({ mount, battery }) => `${MOUNT_LABELS[mount]} ${battery}%`).join(', ');
    return <Notice tone="warning">Low battery ({levels}). It may not last the session.</Notice>;
}
