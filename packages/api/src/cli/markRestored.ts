import type { Config } from '../config/settings';
import { renewEpoch } from '../services/changeCounter.service';
import { withExistingDatabase } from './existingDatabase';

export async function markRestored(config: Config): Promise<void> {
    await withExistingDatabase(config, ({ db }) => renewEpoch(db));
    console.log('Phones will list their sessions again and send the ones that this database lacks.');
}
