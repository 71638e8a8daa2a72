import { button, confirm, expect, field, openTab, shown, signIn, signUp, test, text } from './support/fixtures';

test('a failed sign-in is explained in place, and can be retried', async ({ page, newPhone }) => {
    const credentials = await signUp(await newPhone());
    await signIn(page, { ...credentials, password: 'not the password' });
    await expect(shown(page.getByRole('alert'))).toContainText(/password/i);

    await page.context().setOffline(true);
    await field(page, 'Password').fill(credentials.password);
    await button(page, 'Sign in').click();
    await expect(text(page, "Can't reach the server")).toBeVisible();
    await page.context().setOffline(false);
    await button(page, 'Retry').click();
    await expect(button(page, 'Devices')).toBeVisible();
});

test('profile, units and invite code follow the player to another phone', async ({ page, newPhone }) => {
    const credentials = await signUp(page);
    await openTab(page, 'Settings');
    const firstCode = await page.getByTestId('invite-code').innerText();
    await shown(page.getByRole('radio', { name: 'mph' })).click();
    await button(page, 'New code').click();
    await confirm(page);
    await expect(page.getByTestId('invite-code')).not.toHaveText(firstCode);

    await button(page, 'Edit profile').click();
    await field(page, 'Display name').fill('Asha Rao');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save profile').click();
    await expect(text(page, 'Profile saved')).toBeVisible();
    await button(page, 'Back').click();

    const other = await newPhone();
    await signIn(other, credentials);
    await openTab(other, 'Settings');
    await expect(text(other, 'Asha Rao')).toBeVisible();
    await expect(other.getByRole('radio', { name: 'mph' })).toBeChecked();
    await expect(other.getByTestId('invite-code')).toHaveText(await page.getByTestId('invite-code').innerText());
});

test('a new password sends the other phone to Sign in', async ({ page, newPhone }) => {
    const credentials = await signUp(page);
    const other = await newPhone();
    await signIn(other, credentials);
    await expect(button(other, 'Devices')).toBeVisible();

    await openTab(page, 'Settings');
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(credentials.password);
    await field(page, 'New password').fill('late cut for four');
    await button(page, 'Save password').click();
    await expect(text(page, 'Password changed')).toBeVisible();

    await other.reload();
    await expect(text(other, 'You were signed out')).toBeVisible();

    await button(page, 'Sign out').click();
    await confirm(page);
    await expect(button(page, 'Create account')).toBeVisible();
    await signIn(page, { ...credentials, password: 'late cut for four' });
    await expect(button(page, 'Devices')).toBeVisible();
});

test('without a mail server, a reset points to the operator and refuses a wrong code', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Sign in').click();
    await button(page, 'Forgot password?').click();
    await field(page, 'Email').fill('nobody@example.com');
    await button(page, 'Get a code').click();
    await expect(text(page, 'Ask whoever runs it')).toBeVisible();
    await field(page, 'Reset code').fill('ABCD-2345');
    await field(page, 'New password').fill('late cut for four');
    await button(page, 'Set password').click();
    await expect(shown(page.getByRole('alert'))).toContainText(/code/i);
    await button(page, 'Go back').click();
    await expect(text(page, 'Welcome back')).toBeVisible();
});
