import { MOUNTS, SESSION_TYPES, type Mount, type SessionType } from '@cricket/shared/contract';
import type { SensorStatus } from '../../services/sensors/sensorFeed';

const LOW_BATTERY_PERCENT = 20;

export const isLowBattery = (percent: number | null): boolean => percent !== null && percent <= LOW_BATTERY_PERCENT;

export const MOUNT_LABELS: Record<Mount, string> = { bat: 'Bat', wrist: 'Wrist', forearm: 'Forearm' };
export const STATUS_LABELS: Record<SensorStatus, string> = {
    available: 'Available',
    connecting: 'Connecting',
    connected: 'Connected',
    lost: 'Lost',
};
const TYPE_LABELS: Record<SessionType, string> = { batting: 'Batting', bowling: 'Bowling' };

export const MOUNT_OPTIONS = MOUNTS.map((value) => ({ value, label: MOUNT_LABELS[value] }));
export const TYPE_OPTIONS = SESSION_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
