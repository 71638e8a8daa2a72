import { ERROR_STATUS, type ErrorCode, RECEIPT_HEADER, receiptFor, TAG_HEADER, type UserProfile } from '@cricket/shared/contract';
import type { InternalAxiosRequestConfig } from 'axios';
import type { Keep } from '../../src/services/account/accountData';
import { AccountService } from '../../src/services/account/accountService';
import type { KeyValueStore } from '../../src/services/account/accountStorage';
import { createSend } from '../../src/services/api/http';
import type { UserApi } from '../../src/services/api/types';
import { NO_TIMERS } from '../sync/phone';

interface Reply {
    status: number;
    data?: unknown;
}

export const CLUB = 'https://club.example';
export const CREDENTIALS = { email: 'batter@example.com', password: 'cover drive 44' };

export const refusal = (code: ErrorCode): Reply => ({ status: ERROR_STATUS[code], data: { error: { code, message: code } } });

export const noReply = () => Promise.reject(new Error('timeout'));

export const settle = () => new Promise((resolve) => setTimeout(resolve));

export function heldReply() {
    let release!: (reply: Reply) => void;
    const reply = new Promise<Reply>((resolve) => (release = resolve));
    return { handler: () => reply, release };
}

class MemoryStore implements KeyValueStore {
    readonly values = new Map<string, string>();
    locked = false;

    async getItem(key: string) {
        if (this.locked) throw new Error('locked');
        return this.values.get(key) ?? null;
    }

    async setItem(key: string, value: string) {
        this.values.set(key, value);
    }

    async removeItem(key: string) {
        this.values.delete(key);
    }
}

/** One phone, with a scripted server behind axios. A test replaces entries of `routes`. */
export class AccountRig {
    readonly secrets = new MemoryStore();
    readonly cache = new MemoryStore();
    readonly sent: { server: string; route: string; body: Record<string, string> }[] = [];
    /** Every address gives the same answers, unless it is in here. */
    readonly down = new Set<string>();
    /** The accounts with rows in the phone's database. */
    readonly owners = new Set<string>();
    readonly closes: Keep[] = [];
    offline = false;
    api!: UserApi;
    account = this.createService();
    profile: UserProfile = {
        id: 'batter',
        role: 'player',
        displayName: 'Sample Batter',
        battingHand: 'right',
        bowlingArm: 'left',
        primarySkill: 'bowling',
        units: 'kmh',
        usualWeeklyDeliveries: null,
        inviteCode: 'K7M2QX',
        createdAt: '2026-05-01T10:00:00.000Z',
    };
    private generation = 0;

    readonly routes: Record<string, (body: object) => Reply | Promise<Reply>> = {
        'POST /auth/signin': () => this.issueTokens(),
        'POST /auth/signup': () => this.issueTokens(),
        'POST /auth/refresh': () => this.issueTokens(),
        'POST /auth/signout': () => ({ status: 204 }),
        'GET /account': () => ({ status: 200, data: { email: CREDENTIALS.email } }),
        'DELETE /account': () => ({ status: 202, data: {} }),
        'GET /profile': () => ({ status: 200, data: this.profile }),
        'PUT /profile': (body) => ({ status: 200, data: (this.profile = { ...this.profile, ...body }) }),
        'GET /links': () => ({ status: 200, data: { items: [] } }),
    };

    static async signedIn(): Promise<AccountRig> {
        const rig = new AccountRig();
        await rig.account.restore();
        await rig.account.signIn(CREDENTIALS);
        return rig;
    }

    get state() {
        return this.account.state.get();
    }

    count(route: string): number {
        return this.sent.filter((request) => request.route === route).length;
    }

    get signOuts(): string[] {
        return this.sent
            .filter(({ route }) => route === 'POST /auth/signout')
            .map(({ server, body }) => `${server} ${body.refreshToken}`);
    }

    expireAccessToken(): void {
        this.generation += 1;
    }

    issueTokens(): Reply {
        const n = ++this.generation;
        return {
            status: 200,
            data: { userId: 'batter', role: 'player', accessToken: `access-${n}`, refreshToken: `refresh-${n}` },
        };
    }

    async relaunch(presetServer?: string | null): Promise<void> {
        this.account = this.createService(presetServer);
        await this.account.restore();
    }

    private async answer(server: string, { method, url, headers, data }: InternalAxiosRequestConfig): Promise<Reply> {
        if (this.offline || this.down.has(server)) return noReply();
        const route = `${method?.toUpperCase()} ${url}`;
        const body = JSON.parse(data ?? '{}');
        this.sent.push({ server, route, body });
        const allowed = url?.startsWith('/auth/') || headers.Authorization === `Bearer access-${this.generation}`;
        return allowed ? this.routes[route](body) : refusal('unauthenticated');
    }

    private createService(presetServer: string | null = CLUB): AccountService {
        return new AccountService({
            presetServer,
            owners: async () => [...this.owners],
            connect: (server) =>
                createSend(server, {
                    adapter: async (config) => {
                        const reply = await this.answer(server, config);
                        const receipt = { [RECEIPT_HEADER]: receiptFor(config.headers[TAG_HEADER], reply.status) };
                        return { data: '', statusText: '', config, ...reply, headers: { ...reply.headers, ...receipt } };
                    },
                }),
            secrets: this.secrets,
            cache: this.cache,
            clock: NO_TIMERS,
            data: {
                open: async (profile, api) => ((this.api = api), profile),
                editProfile: async () => {},
                close: async (userId, keep) => {
                    this.closes.push(keep);
                    if (keep === 'nothing') this.owners.delete(userId);
                },
            },
            onError: (error) => {
                throw error;
            },
        });
    }
}
