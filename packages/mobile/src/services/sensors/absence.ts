import type { Sensor } from './sensorFeed';
import type { RadioState } from './transport';

/**
 * During a recording `noSignal` ends by itself, as do `bluetoothOff` and `permission` once they are put right.
 * `disconnected` and `mustChoose` need a tap. `problem` has its words in the sensor.
 */
export type Absence = 'bluetoothOff' | 'permission' | 'disconnected' | 'mustChoose' | 'problem' | 'noSignal';

/** Why a sensor is not streaming, or null if it is. */
export function absenceOf({ status, mustChoose, problem }: Sensor, radio: RadioState): Absence | null {
    if (status === 'connected') return null;
    if (radio === 'off') return 'bluetoothOff';
    if (radio === 'denied') return 'permission';
    if (mustChoose) return 'mustChoose';
    if (problem) return 'problem';
    return status === 'available' ? 'disconnected' : 'noSignal';
}
