import { type DestinationStream, type Logger, pino } from 'pino';
import { codeOf } from './errors';

/** Database and mail errors quote the values that they refused, so only the kind and the place are kept. */
function withoutValues(error: unknown) {
    const { name, stack = '', message = '' } = Object(error) as Partial<Error>;
    const frames = stack.replace(message, '').match(/^\s+at .*$/gm);
    return { type: name, code: codeOf(error), stack: frames?.map((frame) => frame.trim()) };
}

/** Log a failure as `log.error({ error }, 'what failed')`. */
export const createLogger = (level: string, destination?: DestinationStream): Logger =>
    pino({ level, serializers: { error: withoutValues } }, destination);
