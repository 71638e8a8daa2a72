import type { ChangeResult, Listing } from '@cricket/shared/contract';
import { bodyOf, type Send } from './http';
import type { UserApi } from './types';

const REPLY_MS = 15_000;

export const createSyncApi = (send: Send): UserApi['sync'] => ({
    pull: (data, onDownloadProgress) =>
        bodyOf(
            send({ method: 'POST', url: '/sync/pull', data, onDownloadProgress, timeout: (data.waitSec ?? 0) * 1000 + REPLY_MS })
        ),
    list: async (data) => (await bodyOf(send<{ pages: Listing[] }>({ method: 'POST', url: '/sync/sessions', data }))).pages,
    push: async (changes) =>
        (await bodyOf(send<{ results: ChangeResult[] }>({ method: 'POST', url: '/sync/push', data: { changes } }))).results,
});
