import { bodyOf, type Send } from './http';
import type { UserApi } from './types';

export const createAccountApi = (send: Send): UserApi['account'] => ({
    get: () => bodyOf(send({ url: '/account' })),
    changeEmail: (data) => bodyOf(send({ method: 'POST', url: '/account/email', data })),
    changePassword: async (data) => void (await send({ method: 'POST', url: '/account/password', data })),
    export: (download) => bodyOf(send({ ...download, url: '/account/export' })),
    remove: () => bodyOf(send({ method: 'DELETE', url: '/account' })),
});
