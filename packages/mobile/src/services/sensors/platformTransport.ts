import { systemClock } from '../clock';
import { BleTransport } from './ble/bleTransport';
import { MockTransport } from './mock/mockTransport';
import { withSimulator } from './mock/withSimulator';
import type { SensorTransport } from './transport';

/** Null in release builds, which keeps simulated swings out of real accounts. */
export const simulator = __DEV__ ? new MockTransport(systemClock) : null;

const bluetooth = new BleTransport(systemClock);

export const transport: SensorTransport = simulator ? withSimulator(bluetooth, simulator) : bluetooth;
