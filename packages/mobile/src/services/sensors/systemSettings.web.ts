import { simulator } from './platformTransport';
import type { RadioProblem } from './transport';

/** A page cannot open Settings. For the simulator the visit is simulated too: it puts the radio right. */
export async function openSettingsFor(_problem: RadioProblem): Promise<void> {
    simulator?.setRadio('ready');
}
