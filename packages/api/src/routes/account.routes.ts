import { json, Router } from 'express';
import { accountController } from '../controllers/account.controller';
import { authController } from '../controllers/auth.controller';
import type { Context } from '../services/context';

const body = json({ limit: '16kb' });

export function authRoutes(context: Context): Router {
    const auth = authController(context);
    return Router()
        .post('/auth/signup', body, auth.signUp)
        .post('/auth/signin', body, auth.signIn)
        .post('/auth/refresh', body, auth.refresh)
        .post('/auth/signout', body, auth.signOut)
        .post('/auth/reset', body, auth.requestReset)
        .post('/auth/reset/confirm', body, auth.confirmReset);
}

export function accountRoutes(context: Context): Router {
    const account = accountController(context);
    return Router()
        .post('/account/password', body, account.changePassword)
        .delete('/account', body, account.deleteAccount)
        .get('/profile', account.readProfile)
        .put('/profile', body, account.saveProfile)
        .post('/profile/invite-code', body, account.changeInviteCode);
}
