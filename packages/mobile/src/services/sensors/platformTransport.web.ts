import { systemClock } from '../clock';
import { ObservableValue } from '../observable';
import { MockTransport } from './mock/mockTransport';
import { NO_READINGS, type RadioState, type SensorTransport } from './transport';

// The server adds this tag when it is started with SIMULATOR=1.
const enabled = globalThis.document?.querySelector('meta[name="cricket-simulator"][content="on"]');

export const simulator = enabled ? new MockTransport(systemClock) : null;

const noSensors: SensorTransport = {
    radio: new ObservableValue<RadioState>('unsupported'),
    checkRadio: async () => {},
    scan: () => () => {},
    connect: (_id, listener) => ({ read: async () => NO_READINGS, close: systemClock.after(0, () => listener.onClosed()) }),
};

export const transport: SensorTransport = simulator ?? noSensors;
