import { ObservableValue } from '../../observable';
import type { RadioState, SensorTransport } from '../transport';
import type { MockTransport } from './mockTransport';

/** Real and mock sensors in one list. The mock ones also work where there is no Bluetooth at all. */
export function withSimulator(real: SensorTransport, mock: MockTransport): SensorTransport {
    const state = (): RadioState => {
        const simulated = mock.radio.get();
        // A browser's chooser explains the real radio's troubles itself.
        return simulated !== 'ready' || !real.scan || real.radio.get() === 'unsupported' ? simulated : real.radio.get();
    };
    const radio = new ObservableValue(state());
    for (const source of [real, mock]) source.radio.subscribe(() => radio.set(state()));
    const { chooser } = real;

    return {
        radio,
        checkRadio: (options) => real.checkRadio(options),
        scan(onFound) {
            const stops = [mock.scan(onFound), real.scan?.(onFound)];
            return () => stops.forEach((stop) => stop?.());
        },
        chooser: chooser && {
            choose: (filter) => chooser.choose(filter),
            holds: (address) => mock.owns(address) || chooser.holds(address),
        },
        restsWhenIdle: (address) => !mock.owns(address) && (real.restsWhenIdle?.(address) ?? false),
        connect: (address, listener) => (mock.owns(address) ? mock : real).connect(address, listener),
    };
}
