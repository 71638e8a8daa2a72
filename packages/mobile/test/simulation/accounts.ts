import { randomUUID } from 'node:crypto';
import type { Role } from '@cricket/shared/contract';
import bcrypt from 'bcrypt';
import { newEmail, PASSWORD, profileFor, type TestServer } from '../../../api/test/support/server';
import { createAuthApi } from '../../src/services/api/authApi';
import type { Send } from '../../src/services/api/http';
import { createUserApi } from '../../src/services/api/userApi';

// At the server's own cost, checking passwords would take most of a run.
const CHEAP_HASH = bcrypt.hashSync(PASSWORD, 4);

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function createAccount(server: TestServer, send: Send, role: Role) {
    const [userId, email] = [randomUUID(), newEmail()];
    const { db, now } = server.context;
    await db.insertInto('users').values({ id: userId, email, passwordHash: CHEAP_HASH, role, createdAt: now() }).execute();

    /** Straight to the server, past the faults. */
    async function signIn() {
        const { accessToken } = await createAuthApi(send).signIn({ email, password: PASSWORD });
        return createUserApi((request) => send({ ...request, headers: { Authorization: `Bearer ${accessToken}` } }));
    }
    const profile = await (await signIn()).profile.save(profileFor(role));
    return { userId, email, role, profile, signIn };
}
