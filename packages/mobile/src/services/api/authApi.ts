import { bodyOf, type Send } from './http';
import type { AuthApi } from './types';

export function createAuthApi(send: Send): AuthApi {
    const post = <T>(path: string, data: object) => bodyOf(send<T>({ method: 'POST', url: `/auth/${path}`, data }));
    return {
        signUp: (details) => post('signup', details),
        signIn: (credentials) => post('signin', credentials),
        refresh: (refreshToken) => post('refresh', { refreshToken }),
        signOut: async (refreshToken) => void (await post('signout', { refreshToken })),
        requestReset: (email) => post('reset', { email }),
        confirmReset: async (reset) => void (await post('reset/confirm', reset)),
    };
}
