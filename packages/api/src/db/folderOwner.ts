import { once } from 'node:events';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { codeOf } from '../errors';

// A file's name tells which process has the folder, and a port that it keeps open. The system answers on that port even
// while the process is busy or suspended. A process id alone would not do, since a reboot gives it to another program.

const HOST = '127.0.0.1';
const ANY_OWNER = 'owner-';
const LOCAL_OWNER = `${ANY_OWNER}${encodeURIComponent(hostname())}@`;

const namesStarting = async (dir: string, prefix: string) => (await readdir(dir)).filter((name) => name.startsWith(prefix));

function isRunning(pid: number): boolean {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return codeOf(error) !== 'ESRCH';
    }
}

async function isListening(port: number): Promise<boolean> {
    const socket = connect(port, HOST);
    const failure = await once(socket, 'connect').then(() => undefined, codeOf);
    socket.destroy();
    return failure !== 'ECONNREFUSED';
}

/** Null when the folder has no owner, or one on another machine. */
export async function findLocalOwner(dir: string): Promise<{ file: string; alive: boolean } | null> {
    const [name] = await namesStarting(dir, LOCAL_OWNER);
    if (!name) return null;
    const [pid, port] = name.slice(LOCAL_OWNER.length).split('-').map(Number);
    return { file: join(dir, name), alive: isRunning(pid) && (await isListening(port)) };
}

/** Only for the process that holds the folder's lock. Gives the undo. */
export async function becomeOwner(dir: string): Promise<() => Promise<void>> {
    for (const name of await namesStarting(dir, ANY_OWNER)) await rm(join(dir, name), { force: true });
    const listener = createServer((socket) => socket.destroy()).unref();
    await once(listener.listen(0, HOST), 'listening');
    const file = join(dir, `${LOCAL_OWNER}${process.pid}-${(listener.address() as AddressInfo).port}`);
    await writeFile(file, '');
    return async () => {
        await rm(file, { force: true });
        listener.close();
    };
}
