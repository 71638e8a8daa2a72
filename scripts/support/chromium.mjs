import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

export function findChromium() {
    const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true }));
    return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find((path) => path && existsSync(path));
}

// The address bar's pop-ups are pages of their own, which cost each new window a second of processor time.
const POP_UPS = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
// This list replaces Playwright's, so it names again those that call out to the network or upset automation.
const UNWANTED = [
    'AimEnabled',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsFirstBalancedModeAutoEnable',
    'HttpsUpgrades',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

export const launchOptions = (...args) => ({
    executablePath: findChromium(),
    args: ['--disable-quic', `--disable-features=${[...POP_UPS, ...UNWANTED]}`, ...args],
});
