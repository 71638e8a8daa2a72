import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/support/chromium.mjs';

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    // Each worker has a server and a browser, which together take 1.5 GB.
    workers: Math.min(4, availableParallelism()),
    forbidOnly: true,
    reporter: 'list',
    use: {
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        // `page.route` cannot see what a service worker answers. The tests of the worker allow it.
        serviceWorkers: 'block',
        screenshot: 'only-on-failure',
        // A page lives for seconds, which is too short to repay optimising its code.
        launchOptions: launchOptions('--js-flags=--no-maglev --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering'),
    },
});
