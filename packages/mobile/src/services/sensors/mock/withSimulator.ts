import { ObservableValue } from '../../observable';
import type { RadioState, SensorTransport } from '../transport';
import type { MockTransport } from './mockTransport';

/** Real and mock sensors in one list. The mock ones also work where there is no Bluetooth at all. */
export function withSimulator(real: SensorTransport, mock: MockTransport): SensorTransport {
    const radio = new ObservableValue<RadioState>('unknown');
    const refresh = () => {
        const simulated = mock.radio.get();
        radio.set(simulated !== 'ready' || real.radio.get() === 'unsupported' ? simulated : real.radio.get());
    };
    real.radio.subscribe(refresh);
    mock.radio.subscribe(refresh);

    return {
        radio,
        checkRadio: (options) => real.checkRadio(options),
        scan(onFound) {
            const stops = [mock.scan(onFound), real.scan(onFound)];
            return () => stops.forEach((stop) => stop());
        },
        connect: (id, listener) => (mock.owns(id) ? mock : real).connect(id, listener),
    };
}
