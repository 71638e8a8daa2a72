import { bodyOf, itemsOf, type Send } from './http';
import type { UserApi } from './types';

export const createInsightsApi = (send: Send): UserApi['insights'] => ({
    generate: (sessionId) => bodyOf(send({ method: 'POST', url: `/sessions/${sessionId}/insights` })),
    list: (playerId) => itemsOf(send({ url: '/insights', params: { playerId } })),
});
