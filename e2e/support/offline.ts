import { once } from 'node:events';
import { createServer, request } from 'node:http';

/** Waits until the service worker has saved the app. It needs `test.use({ serviceWorkers: 'allow' })`. */
export const savedForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** What stands between a phone and the server. `intercept(req, res)` returns true once it has dealt with a request. */
export async function startProxy(target) {
    const proxy = { target, intercept: () => false };
    const listener = createServer((req, res) => {
        if (proxy.intercept(req, res)) return;
        const onward = request(proxy.target + req.url, { method: req.method, headers: req.headers }, (reply) =>
            reply.pipe(res.writeHead(reply.statusCode, reply.headers))
        );
        req.pipe(onward).on('error', () => res.destroy());
        res.on('close', () => onward.destroy());
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return Object.assign(proxy, {
        url: `http://127.0.0.1:${listener.address().port}`,
        stop: () => listener.close().closeAllConnections(),
    });
}
