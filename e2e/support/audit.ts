import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Every route of the app, from the files that expo-router reads, with `[id]` left in. */
export const APP_ROUTES = readdirSync('packages/mobile/app', { recursive: true })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => /\/[^/_+][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/');

const routeOf = (page) => new URL(page.url()).pathname.replace(/[0-9a-f-]{36}/, '[id]');

const groundOf = (page) => page.getByTestId('app').evaluate((root) => getComputedStyle(root).backgroundColor);

/** `audit(name)` runs all of axe's rules on what shows, in light and dark. `visited` gathers the routes that it saw. */
export function auditor(page) {
    const visited = new Set();
    let dark = false;

    async function check(name) {
        // The legacy mode spares opening a second page for each run; it matters only to pages with frames.
        const { violations } = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .setLegacyMode()
            .analyze();
        const faults = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
        expect.soft(faults, `${name}, ${dark ? 'dark' : 'light'}`).toEqual([]);
    }

    async function audit(name, landmark) {
        await expect(landmark).toBeVisible();
        const missingIcons = page.getByTestId('icon').filter({ hasText: '?' });
        expect.soft(await missingIcons.count(), `${name}: icons that the build did not find in the source`).toBe(0);
        await check(name);
        const ground = await groundOf(page);
        dark = !dark;
        await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
        await expect.poll(() => groundOf(page)).not.toBe(ground);
        await check(name);
        // Last, since the address follows the screen after a moment.
        visited.add(routeOf(page));
    }

    return { audit, visited };
}
