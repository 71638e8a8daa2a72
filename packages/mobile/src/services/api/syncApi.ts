import type { ChangeResult, Listing } from '@cricket/shared/contract';
import { bodyOf, type Send } from './http';
import type { UserApi } from './types';

const REPLY_MS = 15_000;
/** Short, because only a hold that is overdue shows that the network has died in silence. */
const AFTER_HOLD_MS = 3000;

export const createSyncApi = (send: Send): UserApi['sync'] => ({
    pull: (data) =>
        bodyOf(
            send({
                method: 'POST',
                url: '/sync/pull',
                data,
                timeout: data.waitSec ? data.waitSec * 1000 + AFTER_HOLD_MS : REPLY_MS,
            })
        ),
    list: async (data) => (await bodyOf(send<{ pages: Listing[] }>({ method: 'POST', url: '/sync/sessions', data }))).pages,
    push: async (changes) =>
        (await bodyOf(send<{ results: ChangeResult[] }>({ method: 'POST', url: '/sync/push', data: { changes } }))).results,
});
