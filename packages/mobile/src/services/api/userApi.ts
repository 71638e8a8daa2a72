import { createAccountApi } from './accountApi';
import type { Send } from './http';
import { createInsightsApi } from './insightsApi';
import { createLinksApi } from './linksApi';
import { createNotesApi } from './notesApi';
import { createProfileApi } from './profileApi';
import { createSessionsApi } from './sessionsApi';
import { createSyncApi } from './syncApi';
import type { UserApi } from './types';

/** `send` must add the access token. */
export const createUserApi = (send: Send): UserApi => ({
    account: createAccountApi(send),
    profile: createProfileApi(send),
    links: createLinksApi(send),
    sessions: createSessionsApi(send),
    notes: createNotesApi(send),
    insights: createInsightsApi(send),
    sync: createSyncApi(send),
    withSignal: (signal) => createUserApi((request) => send({ ...request, signal })),
});
