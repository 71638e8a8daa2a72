import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/support/chromium.mjs';

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    workers: 2,
    forbidOnly: true,
    reporter: 'list',
    use: {
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        // `page.route` cannot see what a service worker answers. The tests of the worker allow it.
        serviceWorkers: 'block',
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
    },
});
