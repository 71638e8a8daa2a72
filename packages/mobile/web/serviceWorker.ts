/// <reference lib="webworker" />
import { PrecacheController, type PrecacheEntry } from 'workbox-precaching';
import { MIGRATIONS } from '../src/db/migrations';
import type { SavedBuild, WorkerRequest } from '../src/services/webApp/workerMessages';

// A browser replaces its worker once the last tab closes, even a tab that died in mid-recording. So the worker does not
// decide which build runs: each build has a cache of its own, and the one in use changes only when the app asks.

declare const self: ServiceWorkerGlobalScope;
/** From the build. Each file has its hash, so a login page that answers in its place fails the install. */
declare const FILES: PrecacheEntry[];
declare const FILES_HASH: string;

const PAGE = '/index.html';
const CHOICE = { cacheName: 'choice', url: '/build-in-use' };

// The server changes the page, and its hash here, when it turns the simulator on.
const ownBuild = `build-${FILES_HASH}-${FILES.find(({ url }) => url === PAGE)!.integrity}`;
const precache = new PrecacheController({ cacheName: ownBuild });
precache.addToCacheList(FILES);

async function buildInUse(): Promise<string> {
    const chosen = await (await caches.match(CHOICE.url, CHOICE))?.text();
    return chosen && (await caches.has(chosen)) ? chosen : ownBuild;
}

/** Makes `build` the one that the next launch runs, and drops those that nobody can ask for any more. */
async function choose(build: string): Promise<void> {
    await (await caches.open(CHOICE.cacheName)).put(CHOICE.url, new Response(build));
    // A newer worker is filling its cache, and tidies up when it is done.
    if (self.registration.installing) return;
    const unused = (await caches.keys()).filter((name) => name.startsWith('build-') && name !== build && name !== ownBuild);
    await Promise.all(unused.map((name) => caches.delete(name)));
}

async function answer(request: WorkerRequest): Promise<SavedBuild> {
    if (request === 'switch') await choose(ownBuild);
    return { inUse: (await buildInUse()) === ownBuild, databaseVersion: MIGRATIONS.length };
}

async function savedOrFetched(request: Request, path: string): Promise<Response> {
    return (await caches.match(path, { cacheName: await buildInUse(), ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(precache.install(event).then(() => self.skipWaiting())));

self.addEventListener('activate', (event) =>
    event.waitUntil(
        buildInUse()
            .then(choose)
            .then(() => self.clients.claim())
    )
);

self.addEventListener('message', (event) =>
    event.waitUntil(answer(event.data.type).then((build) => event.ports[0].postMessage(build)))
);

self.addEventListener('fetch', (event) => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/api/')) return;
    const isRoute = request.mode === 'navigate' && !/\.\w+$/.test(pathname);
    event.respondWith(savedOrFetched(request, isRoute ? PAGE : pathname));
});
