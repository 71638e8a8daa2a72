// Runs inside the page itself, so it can say what is wrong even when no other file arrives.

/** From the build: the app's script, and the files that it asks for as soon as it runs. */
declare const ENTRY: string;
declare const NEEDED_AT_START: string[];

function explain(title: string, advice: string): void {
    document.querySelector('#splash h1')!.textContent = title;
    document.querySelector('#splash p')!.textContent = advice;
}

const explainNoConnection = () => explain('The app could not be loaded', 'Check your connection, then reload this page.');

function runApp(): void {
    document.head.append(Object.assign(document.createElement('script'), { src: ENTRY, onerror: explainNoConnection }));
}

async function download(): Promise<void> {
    const reply = await fetch(ENTRY);
    if (!reply.ok || !reply.headers.get('Content-Type')?.includes('javascript')) {
        // The page came from this app's server, but the root of the host belongs to another site.
        if (location.pathname === '/' || reply.status >= 500) return explainNoConnection();
        return explain(
            'This app needs its own host name',
            `It cannot run in a folder of another site. Ask whoever runs the server for an address like cricket.${location.hostname}.`
        );
    }
    await reply.blob();
    // These arrive while the browser compiles the script, and wait in its cache.
    for (const url of NEEDED_AT_START) void fetch(url).then((file) => file.blob(), console.warn);
    runApp();
}

if (!isSecureContext) {
    explain(
        'This app needs HTTPS',
        `Browsers keep sessions and reach sensors only on a secure address. Try https://${location.hostname}, or ask whoever runs the server to turn HTTPS on.`
    );
} else if (navigator.serviceWorker?.controller) runApp();
else download().catch(explainNoConnection);

export {};
