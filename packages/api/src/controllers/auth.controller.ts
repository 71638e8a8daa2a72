import { refreshSchema, resetConfirmSchema, resetRequestSchema, signInSchema, signUpSchema } from '@cricket/shared/contract';
import type { Request, RequestHandler } from 'express';
import { parse } from '../middleware/validation';
import { signIn, signUp } from '../services/account.service';
import type { Context } from '../services/context';
import { confirmReset, requestReset } from '../services/passwordReset.service';
import { endSignIn, refreshSignIn } from '../services/signIn.service';

const addressOf = (req: Request) => req.ip ?? 'unknown';

export const authController = (context: Context) =>
    ({
        async signUp(req, res) {
            res.status(201).json(await signUp(context, parse(signUpSchema, req.body), addressOf(req)));
        },
        async signIn(req, res) {
            res.json(await signIn(context, parse(signInSchema, req.body), addressOf(req)));
        },
        async refresh(req, res) {
            res.json(await refreshSignIn(context, parse(refreshSchema, req.body).refreshToken));
        },
        async signOut(req, res) {
            await endSignIn(context, parse(refreshSchema, req.body).refreshToken);
            res.status(204).end();
        },
        async requestReset(req, res) {
            res.status(202).json(await requestReset(context, parse(resetRequestSchema, req.body).email, addressOf(req)));
        },
        async confirmReset(req, res) {
            await confirmReset(context, parse(resetConfirmSchema, req.body), addressOf(req));
            res.status(204).end();
        },
    }) satisfies Record<string, RequestHandler>;
