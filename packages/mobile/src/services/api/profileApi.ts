import { bodyOf, type Send } from './http';
import type { UserApi } from './types';

export const createProfileApi = (send: Send): UserApi['profile'] => ({
    get: () => bodyOf(send({ url: '/profile' })),
    save: (data) => bodyOf(send({ method: 'PUT', url: '/profile', data })),
    renewInviteCode: () => bodyOf(send({ method: 'POST', url: '/profile/invite-code' })),
});
