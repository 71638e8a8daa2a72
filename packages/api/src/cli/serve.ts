import type { Config } from '../config/settings';
import { startServer } from '../server';
import { openContext } from '../services/context';
import { openOperatorChannel } from './operatorChannel';

export async function serve(config: Config, onListening?: (url: string) => Promise<void>): Promise<void> {
    // Heard from the start, so that a signal during migration waits for it.
    const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

    const context = await openContext(config);
    let closeChannel: (() => Promise<void>) | undefined;
    try {
        if (config.database.kind === 'folder') closeChannel = await openOperatorChannel(context, config.database.dir);
        const server = await startServer(context);
        console.log(`Listening on ${server.url}`);
        try {
            await onListening?.(server.url);
            await stopAsked;
        } finally {
            await server.stop();
        }
    } finally {
        await closeChannel?.();
        await context.close();
    }
}
