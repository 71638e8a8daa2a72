import { connectAccount } from './account/connectAccount';
import { connectHistoryFilters } from './historyFilters/connectHistoryFilters';
import { connectRecording } from './recording/connectRecording';
import { connectSensors } from './sensors/connectSensors';
import { store } from './store';
import { connectSync } from './sync/connectSync';
import { connectWebApp } from './webApp/connectWebApp';

/** Starts the services and mirrors their state into the store. The account comes last, since the others react to it. */
export function connectServices(): void {
    for (const connect of [connectSync, connectSensors, connectRecording, connectHistoryFilters, connectWebApp, connectAccount]) {
        connect(store.dispatch);
    }
}
