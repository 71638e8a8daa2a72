import { emailChangeSchema, passwordChangeSchema, profileSchema } from '@cricket/shared/contract';
import type { RequestHandler } from 'express';
import { callerOf } from '../middleware/auth';
import { parse } from '../middleware/validation';
import { changeEmail, changePassword, readAccount } from '../services/account.service';
import { requestDeletion, startDeletionSweep } from '../services/accountDeletion.service';
import type { Context } from '../services/context';
import { changeInviteCode, readProfile, saveProfile } from '../services/profile.service';

export const accountController = (context: Context) =>
    ({
        async readAccount(_req, res) {
            res.json(await readAccount(context, callerOf(res).userId));
        },
        async changeEmail(req, res) {
            res.json(await changeEmail(context, callerOf(res).userId, parse(emailChangeSchema, req.body)));
        },
        async changePassword(req, res) {
            await changePassword(context, callerOf(res), parse(passwordChangeSchema, req.body));
            res.status(204).end();
        },
        async deleteAccount(_req, res) {
            res.status(202).json(await requestDeletion(context, callerOf(res).userId));
            startDeletionSweep(context);
        },
        async readProfile(_req, res) {
            res.json(await readProfile(context.db, callerOf(res).userId));
        },
        async saveProfile(req, res) {
            res.json(await saveProfile(context, callerOf(res).userId, parse(profileSchema, req.body)));
        },
        async changeInviteCode(_req, res) {
            res.json(await changeInviteCode(context, callerOf(res)));
        },
    }) satisfies Record<string, RequestHandler>;
