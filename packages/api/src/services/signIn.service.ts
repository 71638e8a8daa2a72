import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type { Role, Tokens } from '@cricket/shared/contract';
import jwt from 'jsonwebtoken';
import { sql, type Transaction } from 'kysely';
import { batched } from '../db/batched';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';
import { digest } from './codes';
import type { Context } from './context';

export interface Caller {
    userId: string;
    role: Role;
    signInId: string;
}

const ACCESS_TOKEN_SEC = 15 * 60;
// A retired token that turns up within this time is a slow request. Later, it is a copy in someone else's hands.
const LATE_REQUEST_MS = 60_000;
const RETIRED_TOKEN_KEPT_MS = 30 * 24 * 60 * 60 * 1000;

const nowSec = (context: Context) => Math.floor(context.now().getTime() / 1000);

const seal = ({ tokenKey }: Context, body: string) =>
    `${body}.${createHmac('sha256', tokenKey).update(`refresh ${body}`).digest('base64url')}`;

interface Parent {
    hash: string;
    generation: number;
}

async function issueTokens(context: Context, trx: Transaction<Tables>, caller: Caller, parent?: Parent): Promise<Tokens> {
    const { userId, role, signInId } = caller;
    const generation = parent ? parent.generation + 1 : 0;
    const refreshToken = seal(context, [signInId, generation, randomBytes(32).toString('base64url')].join('.'));
    await trx
        .insertInto('refreshTokens')
        .values({ hash: digest(refreshToken), signInId, parentHash: parent?.hash ?? null, generation })
        .execute();
    const accessToken = jwt.sign({ sid: signInId, iat: nowSec(context) }, context.tokenKey, {
        subject: userId,
        jwtid: randomUUID(),
        expiresIn: ACCESS_TOKEN_SEC,
    });
    return { userId, role, accessToken, refreshToken };
}

/** The sign-ins that have gone longest unused end, since refusing a new one would lock its owner out. */
async function makeRoomForSignIn({ config }: Context, trx: Transaction<Tables>, userId: string): Promise<void> {
    const lastUsed = sql`greatest(created_at, (SELECT max(retired_at) FROM refresh_tokens WHERE sign_in_id = sign_ins.id))`;
    const spare = trx.selectFrom('signIns').select('id').where('userId', '=', userId).orderBy(lastUsed, 'desc');
    await trx
        .deleteFrom('signIns')
        .where('id', 'in', spare.offset(config.limits.signIns - 1))
        .execute();
}

export async function startSignIn(context: Context, trx: Transaction<Tables>, user: { id: string; role: Role }): Promise<Tokens> {
    const signInId = randomUUID();
    await makeRoomForSignIn(context, trx, user.id);
    await trx.insertInto('signIns').values({ id: signInId, userId: user.id, createdAt: context.now() }).execute();
    return issueTokens(context, trx, { userId: user.id, role: user.role, signInId });
}

const callers = (db: Context['db']) =>
    db
        .selectFrom('signIns')
        .innerJoin('users', 'users.id', 'signIns.userId')
        .select(['signIns.userId', 'users.role', 'signIns.id as signInId']);

const signInOfToken = (db: Context['db'], hash: string) =>
    db.selectFrom('refreshTokens').select('signInId').where('hash', '=', hash);

function signInIdIn(context: Context, accessToken: string): string | undefined {
    try {
        const claims = jwt.verify(accessToken, context.tokenKey, { algorithms: ['HS256'], clockTimestamp: nowSec(context) });
        return typeof claims === 'object' ? claims.sid : undefined;
    } catch {
        return undefined;
    }
}

/**
 * Looks the sign-in up for every request, so that ending it ends access at once. Nothing is cached: requests that arrive
 * together share one check of each token and one query, which start after the last of them.
 */
export function callerLookup(context: Context): (accessToken: string) => Promise<Caller | undefined> {
    const { db } = context;
    // Built once, because building it costs more than sending it.
    const byIds = callers(db)
        .where(sql<boolean>`sign_ins.id = any($1::uuid[])`)
        .compile();
    return batched(async (tokens: readonly string[]) => {
        const idOf = new Map([...new Set(tokens)].map((token) => [token, signInIdIn(context, token)]));
        const ids = [...idOf.values()].filter(Boolean);
        const found = ids.length > 0 ? (await db.executeQuery<Caller>({ ...byIds, parameters: [ids] })).rows : [];
        return tokens.map((token) => found.find((caller) => caller.signInId === idOf.get(token)));
    });
}

/** Gives nothing rather than throwing, so that ending a sign-in is committed. */
async function rotate(context: Context, trx: Transaction<Tables>, hash: string): Promise<Tokens | undefined> {
    const caller = await callers(trx).where('signIns.id', '=', signInOfToken(trx, hash)).forUpdate('signIns').executeTakeFirst();
    // Read under the lock: the exchange that held it may have retired this token.
    const token = await trx
        .selectFrom('refreshTokens')
        .select(['retiredAt', 'generation'])
        .where('hash', '=', hash)
        .executeTakeFirst();
    if (!caller || !token) return undefined;

    if (token.retiredAt) {
        if (context.now().getTime() - token.retiredAt.getTime() > LATE_REQUEST_MS) {
            await trx.deleteFrom('signIns').where('id', '=', caller.signInId).execute();
        }
        return undefined;
    }

    // The phone evidently holds this token, so its parent and siblings are done with.
    // It stays good itself, as do its earlier successors, in case this reply is lost.
    await trx
        .updateTable('refreshTokens')
        .set({ retiredAt: context.now() })
        .where('signInId', '=', caller.signInId)
        .where('retiredAt', 'is', null)
        .where('hash', '!=', hash)
        .where('parentHash', 'is distinct from', hash)
        .execute();
    return issueTokens(context, trx, caller, { hash, generation: token.generation });
}

/**
 * A database that is put back from a copy lacks the tokens issued since. This takes back one that the server sealed, if its
 * sign-in still stands and has no later token. A retired token always has a later one.
 */
async function readmit(context: Context, trx: Transaction<Tables>, refreshToken: string): Promise<void> {
    const [signInId, generation, random] = refreshToken.split('.');
    if (digest(seal(context, [signInId, generation, random].join('.'))) !== digest(refreshToken)) return;
    const signIn = await trx.selectFrom('signIns').select('id').where('id', '=', signInId).forUpdate().executeTakeFirst();
    const tokens = trx.selectFrom('refreshTokens').select('hash').where('signInId', '=', signInId);
    if (!signIn || (await tokens.where('generation', '>', Number(generation)).limit(1).executeTakeFirst())) return;
    await trx
        .insertInto('refreshTokens')
        .values({ hash: digest(refreshToken), signInId, generation: Number(generation) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function refreshSignIn(context: Context, refreshToken: string): Promise<Tokens> {
    const hash = digest(refreshToken);
    const tokens = await context.db.transaction().execute(async (trx) => {
        await readmit(context, trx, refreshToken);
        return rotate(context, trx, hash);
    });
    if (tokens) return tokens;

    const deleted = await context.db.selectFrom('deletedAccountTokens').select('hash').where('hash', '=', hash).executeTakeFirst();
    throw deleted
        ? new HttpError('account_deleted', 'This account has been deleted.')
        : new HttpError('signed_out', 'You have been signed out. Sign in again.');
}

export async function endSignIn(context: Context, refreshToken: string): Promise<void> {
    await context.db.transaction().execute(async (trx) => {
        await readmit(context, trx, refreshToken);
        await trx
            .deleteFrom('signIns')
            .where('id', '=', signInOfToken(trx, digest(refreshToken)))
            .execute();
    });
}

export async function pruneRetiredTokens({ db, now }: Context): Promise<void> {
    await db
        .deleteFrom('refreshTokens')
        .where('retiredAt', '<', new Date(now().getTime() - RETIRED_TOKEN_KEPT_MS))
        .execute();
}
