import { plainText } from '@cricket/shared/contract';
import { Refusal } from '../failure';
import { ApiError } from './apiError';
import type { Send } from './http';

const DEVELOPMENT_PORT = 3000;

/** How this build comes by its server. */
export interface ServerSettings {
    presetServer: string | null;
    /** Passwords cross the connection, so only a development build does. */
    allowsHttp?: boolean;
}

interface Build {
    configuredUrl: string | undefined;
    isDevelopment: boolean;
    /** Where a development build loaded its bundle from, as `host:port`. */
    bundlerHost?: string;
}

export function phoneSettings({ configuredUrl, isDevelopment, bundlerHost = 'localhost' }: Build): ServerSettings {
    const fallback = isDevelopment ? `http://${bundlerHost.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}` : null;
    return {
        presetServer: configuredUrl?.trim() ? readAddress(configuredUrl, isDevelopment)[0] : fallback,
        allowsHttp: isDevelopment,
    };
}

export const serverName = (address: string): string => address.replace(/^https:\/\//, '');

function urlOf(typed: string): URL {
    const text = plainText(typed).trim();
    if (!text) throw new Refusal('Enter the address of your club’s server');
    // A link may be pasted with the rest of its message.
    const link = (/https?:\/\/\S+/i.exec(text)?.[0] ?? text).replace(/^[<("'‘“]+|[>)"'’”.,;!]+$/g, '');
    const whole = /^https?:\/\//i.test(link) ? link : `https://${link}`;
    const url = !/\s/.test(whole) && URL.canParse(whole) ? new URL(whole) : null;
    if (url?.username) throw new Refusal('That looks like an email. Enter the server’s address, such as cricket.example.org');
    // A mistyped https:// is read as a host called "https".
    if (!url || !/^([\w-]+(\.[\w-]+)+|localhost|\[.+\])$/.test(url.hostname)) {
        throw new Refusal('That is not a web address. Enter one such as cricket.example.org');
    }
    return url;
}

/** The addresses that the text may mean. A path is either where the server lives, or a page of its web app. */
function readAddress(typed: string, allowsHttp: boolean): [address: string, origin?: string] {
    const { protocol, origin, pathname } = urlOf(typed);
    if (protocol === 'http:' && !allowsHttp) {
        throw new Refusal('Plain http:// would expose your password. Use the server’s https:// address');
    }
    const path = pathname.replace(/(\/api)?\/*$/, '');
    return path ? [origin + path, origin] : [origin];
}

/** Null when it is this app's server. The request holds nothing of the user's. */
async function problemWith(name: string, send: Send): Promise<string | null> {
    // The health route would pass a server that refuses everything else.
    const error: unknown = await send({ url: '/account' }).catch((refused: unknown) => refused);
    const { answeredBy, status } = error instanceof ApiError ? error.details : {};
    if (status === 401) return null;
    if (answeredBy === 'nobody') return `Can’t reach ${name}. Check the spelling and your connection`;
    if (answeredBy === 'oldServer') return `${name} needs updating before this app can use it. Tell whoever runs it`;
    if (answeredBy === 'stranger') return `${name} answered, but it is not a Cricket Sensor server. Check the address`;
    return `${name} is not working just now. Try later, or tell whoever runs it`;
}

/** The address of the server that the text names, once it has answered. Rejects with what is wrong. */
export async function findServer(typed: string, allowsHttp: boolean, connect: (address: string) => Send): Promise<string> {
    const [address, origin] = readAddress(typed, allowsHttp);
    const problem = await problemWith(serverName(address), connect(address));
    if (!problem) return address;
    if (origin) return findServer(origin, allowsHttp, connect);
    throw new Refusal(problem);
}
