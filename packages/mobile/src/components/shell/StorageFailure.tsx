import { isHeldByAnotherTab, NewerDataError } from '../../db/database';
import { EmptyState } from '../common';

function explain(error: unknown) {
    if (isHeldByAnotherTab(error)) {
        return { title: 'The app is open in another tab', message: 'Carry on there, or close that tab and reload this one.' };
    }
    const message =
        error instanceof NewerDataError
            ? 'They were saved by a newer version. Update the app to open them.'
            : 'Free some storage and open the app again.';
    return { title: 'Your sessions could not be opened', message };
}

/** Takes the place of the whole app when the database will not open. */
export const StorageFailure = ({ error }: { error: unknown }) => <EmptyState icon="database-alert-outline" {...explain(error)} />;
