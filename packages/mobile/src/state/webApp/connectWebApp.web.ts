import { messageSW } from 'workbox-window';
import { isHeldByAnotherTab } from '../../db/database';
import { database } from '../../db/instance';
import { MIGRATIONS } from '../../db/migrations';
import { hasRecordingSince } from '../../db/unfinished';
import { account } from '../../services/account/instance';
import { recorder } from '../../services/recorder/instance';
import { updateOffer } from '../../services/webApp/updates';
import type { SavedBuild, WorkerRequest } from '../../services/webApp/workerMessages';

/** A recording left by someone who never signs in again must not hold updates back for ever. */
const ABANDONED_AFTER_MS = 7 * 24 * 3_600_000;

const recorderIsBusy = () => recorder.state.get().recordings.length + recorder.state.get().interrupted.length > 0;

async function mayUpdate(): Promise<boolean> {
    try {
        return !(await database.read((sql) => hasRecordingSince(sql, Date.now() - ABANDONED_AFTER_MS))) && !recorderIsBusy();
    } catch (error) {
        // The other tab may be recording. After any other failure nothing can be, and a new version may be the cure.
        return !isHeldByAnotherTab(error);
    }
}

function keepUpToDate(workers: ServiceWorkerContainer): void {
    // A reload would lose typed text and drop the sensors, so once the app has been touched it asks first.
    let touched = false;
    for (const type of ['pointerdown', 'keydown', 'click']) {
        addEventListener(type, () => (touched = true), { capture: true, once: true });
    }

    const ask = async (type: WorkerRequest): Promise<SavedBuild> => messageSW((await workers.ready).active!, { type });

    async function updateIsDue(): Promise<boolean> {
        const { inUse, databaseVersion } = await ask('describe');
        // A server that was put back to an older version offers code that could not open this database.
        return !inUse && databaseVersion >= MIGRATIONS.length && mayUpdate();
    }

    async function update(): Promise<void> {
        if (!(await updateIsDue())) return;
        await ask('switch');
        location.reload();
    }

    async function consider(): Promise<void> {
        if (!(await updateIsDue())) updateOffer.set(null);
        else if (touched) updateOffer.set(() => void update());
        else await update();
    }

    async function lookForUpdate(): Promise<void> {
        if (document.hidden || recorder.state.get().recordings.length) return;
        // Fails with no signal, and is tried again at the next chance.
        await workers
            .register('/sw.js')
            .then((registration) => registration.update())
            .catch(() => {});
    }

    let busy = false;
    recorder.state.subscribe(() => {
        if (busy === recorderIsBusy()) return;
        busy = !busy;
        void consider();
    });
    workers.addEventListener('controllerchange', consider);
    void consider();

    // Saving the app for later waits until it has what it needs now.
    void Promise.allSettled([database.ready, document.fonts.ready]).then(() => {
        addEventListener('online', lookForUpdate);
        document.addEventListener('visibilitychange', lookForUpdate);
        return lookForUpdate();
    });
}

/** Otherwise a browser that is short of space may drop unsent sessions. Firefox asks the user, so it waits for a sign-in. */
function askForLastingStorage(): void {
    const ask = () => void navigator.storage.persist();
    const stop = account.state.subscribe(({ phase }) => {
        if (phase !== 'ready') return;
        stop();
        ask();
    });
    // Chrome says yes to an installed app.
    addEventListener('appinstalled', ask);
}

export function connectWebApp(): void {
    askForLastingStorage();
    // Some private windows have no service workers.
    if (!__DEV__ && 'serviceWorker' in navigator) keepUpToDate(navigator.serviceWorker);
}
