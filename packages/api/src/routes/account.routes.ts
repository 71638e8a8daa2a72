import type { Router } from 'express';
import { accountController } from '../controllers/account.controller';
import { authController } from '../controllers/auth.controller';
import { exportController } from '../controllers/export.controller';
import { smallBody } from '../middleware/bodies';
import type { Context } from '../services/context';

export function addAuthRoutes(api: Router, context: Context): void {
    const auth = authController(context);
    api.post('/auth/signup', smallBody, auth.signUp)
        .post('/auth/signin', smallBody, auth.signIn)
        .post('/auth/refresh', smallBody, auth.refresh)
        .post('/auth/signout', smallBody, auth.signOut)
        .post('/auth/reset', smallBody, auth.requestReset)
        .post('/auth/reset/confirm', smallBody, auth.confirmReset);
}

export function addAccountRoutes(api: Router, context: Context): void {
    const account = accountController(context);
    api.get('/account', account.readAccount)
        .get('/account/export', exportController(context))
        .post('/account/email', smallBody, account.changeEmail)
        .post('/account/password', smallBody, account.changePassword)
        .delete('/account', smallBody, account.deleteAccount)
        .get('/profile', account.readProfile)
        .put('/profile', smallBody, account.saveProfile)
        .post('/profile/invite-code', smallBody, account.changeInviteCode);
}
