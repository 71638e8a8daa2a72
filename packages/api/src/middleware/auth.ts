import type { RequestHandler, Response } from 'express';
import { notSignedIn } from '../errors';
import type { Context } from '../services/context';
import { type Caller, callerLookup } from '../services/signIn.service';

export function requireSignIn(context: Context): RequestHandler {
    const identifyCaller = callerLookup(context);
    return async (req, res, next) => {
        const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
        const caller = token && (await identifyCaller(token));
        if (!caller) throw notSignedIn();
        res.locals.caller = caller;
        next();
    };
}

/** Only for routes behind `requireSignIn`. */
export const callerOf = (res: Response): Caller => res.locals.caller;
