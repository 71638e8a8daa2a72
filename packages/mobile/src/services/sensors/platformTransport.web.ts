import { systemClock } from '../clock';
import { ObservableValue } from '../observable';
import { MockTransport } from './mock/mockTransport';
import { withSimulator } from './mock/withSimulator';
import type { RadioState, SensorTransport } from './transport';
import { WebTransport } from './web/webTransport';

// The server adds this tag when it is started with SIMULATOR=1.
const enabled = globalThis.document?.querySelector('meta[name="cricket-simulator"][content="on"]');

export const simulator = enabled ? new MockTransport(systemClock) : null;

const noBluetooth: SensorTransport = {
    radio: new ObservableValue<RadioState>(globalThis.isSecureContext ? 'unsupported' : 'insecure'),
    checkRadio: async () => {},
    connect: (_address, listener) => ({ close: systemClock.after(0, () => listener.onClosed()) }),
};

const bluetooth = globalThis.navigator?.bluetooth ? new WebTransport(navigator.bluetooth) : noBluetooth;

export const transport: SensorTransport = simulator ? withSimulator(bluetooth, simulator) : bluetooth;
