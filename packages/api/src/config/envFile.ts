import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { codeOf, OperatorError } from '../errors';

/** dotenv passes over these in silence, and the server would then start on other settings than were meant. */
function faultIn(line: string): string | undefined {
    if (/^\s*(#|$)/.test(line)) return undefined;
    const [name] = Object.keys(parse(line));
    if (!name) return 'must be NAME=value, in a file saved as UTF-8';
    if (/^[^'"`#]*[^'"`#\s]#/.test(line)) return `must have quotes around the value of ${name}, since # starts a comment`;
    if (/^[^'"`#]*=[^'"`#]*\s[A-Z_]+=/.test(line)) return `must set only ${name}. Give each setting its own line`;
    return undefined;
}

/** Empty when there is no such file. Errors never quote a value, which may hold a password. */
export function readEnvFile(path: string): Record<string, string> {
    let text: string;
    try {
        text = readFileSync(path, 'utf8');
    } catch (error) {
        if (codeOf(error) === 'ENOENT') return {};
        throw new OperatorError(`Could not read ${path} (${codeOf(error)}).`);
    }
    for (const [index, line] of text.split(/\r?\n/).entries()) {
        const fault = faultIn(line);
        if (fault) throw new OperatorError(`Line ${index + 1} of ${path} ${fault}.`);
    }
    return parse(text);
}
