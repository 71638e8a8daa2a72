import type { CoachLink } from '@cricket/shared/contract';
import { bodyOf, itemsOf, type Send } from './http';
import type { UserApi } from './types';

export const createLinksApi = (send: Send): UserApi['links'] => ({
    async create(inviteCode) {
        const reply = await send<CoachLink>({ method: 'POST', url: '/links', data: { inviteCode } });
        return { link: reply.data, alreadyLinked: reply.status === 200 };
    },
    list: () => itemsOf(send({ url: '/links' })),
    revoke: (linkId) => bodyOf(send({ method: 'PATCH', url: `/links/${linkId}`, data: { status: 'revoked' } })),
    players: () => itemsOf(send({ url: '/players' })),
    handOver: (playerId) => bodyOf(send({ method: 'POST', url: `/players/${playerId}/handover` })),
});
