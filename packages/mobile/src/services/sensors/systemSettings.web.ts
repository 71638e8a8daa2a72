import { simulator } from './platformTransport';
import type { RadioProblem } from './transport';

/** A browser's only radio is the simulated one, so a visit to Settings is simulated too: it puts the radio right. */
export async function openSettingsFor(_problem: RadioProblem): Promise<void> {
    simulator?.setRadio('ready');
}
