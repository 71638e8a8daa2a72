import axios, { type AxiosAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import { account } from '../account/instance';
import { unreachable } from '../api/apiError';
import { saveStream } from '../saveFile';

/** An export can be larger than the phone's memory, so its body is handed on unread. */
const streaming: AxiosAdapter = async (config) => {
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const reply = await fetch(axios.getUri(config), { headers, signal: config.signal as AbortSignal });
    const data: unknown = reply.ok ? reply.body : await reply.json().catch(() => '');
    return { config, data, status: reply.status, statusText: reply.statusText, headers: Object.fromEntries(reply.headers) };
};

/** The account's own data, or a managed player's. */
export async function downloadData(fileName: string, playerId: string | undefined, signal: AbortSignal): Promise<void> {
    const body = await account.details.export({ params: { playerId }, adapter: streaming, signal });
    await saveStream(fileName, 'application/zip', body).catch((error: unknown) => {
        // Both kinds of fetch report a broken connection so.
        throw error instanceof TypeError ? unreachable() : error;
    });
}
