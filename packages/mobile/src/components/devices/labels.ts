import { MOUNTS, SESSION_TYPES, type Mount } from '@cricket/shared/contract';
import type { SensorStatus } from '../../services/sensors/sensorFeed';
import { TYPE_WORDS } from '../history/sessionText';

const LOW_BATTERY_PERCENT = 20;

export const isLowBattery = (percent: number | null): boolean => percent !== null && percent <= LOW_BATTERY_PERCENT;

export const MOUNT_LABELS: Record<Mount, string> = { bat: 'Bat', wrist: 'Wrist', forearm: 'Forearm' };

/** "Wrist", and "Wrist 2" for the second sensor that a session has had there, whose key is "wrist-2". */
export const sensorTitle = ({ sensorId, mount }: { sensorId: string; mount: Mount }): string =>
    [MOUNT_LABELS[mount], /-(\d+)$/.exec(sensorId)?.[1]].filter(Boolean).join(' ');

export const STATUS_LABELS: Record<SensorStatus, string> = {
    available: 'Available',
    connecting: 'Connecting',
    connected: 'Connected',
    lost: 'Lost',
};

export const MOUNT_OPTIONS = MOUNTS.map((value) => ({ value, label: MOUNT_LABELS[value] }));
export const TYPE_OPTIONS = SESSION_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].name }));

export const signalInWords = (rssi: number): string => (rssi > -60 ? 'strong' : rssi > -80 ? 'fair' : 'weak');
