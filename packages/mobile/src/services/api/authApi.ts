import { bodyOf, type Send } from './http';
import type { AuthApi } from './types';

export function createAuthApi(send: Send): AuthApi {
    const post = <T>(path: string, data: object) => send<T>({ method: 'POST', url: `/auth/${path}`, data });
    return {
        signUp: (details) => bodyOf(post('signup', details)),
        signIn: (credentials) => bodyOf(post('signin', credentials)),
        refresh: (refreshToken) => bodyOf(post('refresh', { refreshToken })),
        signOut: async (refreshToken) => void (await post('signout', { refreshToken })),
        requestReset: (email) => bodyOf(post('reset', { email })),
        confirmReset: async (reset) => void (await post('reset/confirm', reset)),
    };
}
