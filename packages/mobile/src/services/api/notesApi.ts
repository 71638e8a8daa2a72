import { bodyOf, itemsOf, type Send } from './http';
import type { UserApi } from './types';

export const createNotesApi = (send: Send): UserApi['notes'] => ({
    list: (sessionId) => itemsOf(send({ url: `/sessions/${sessionId}/notes` })),
    add: (sessionId, data) => bodyOf(send({ method: 'POST', url: `/sessions/${sessionId}/notes`, data })),
});
