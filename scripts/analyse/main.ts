import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MOUNTS, SESSION_TYPES } from '@cricket/shared/contract';
import { analyseFile } from './analyseFile';
import { formatTable } from './table';

const USAGE = `Usage: npm run analyse -- --type ${SESSION_TYPES.join('|')} --mount ${MOUNTS.join('|')} [--json] FILE…
Each FILE is a CSV in raw counts (t_ms, ax, ay, az, gx, gy, gz), another tool's export as a file, a folder
or a zip (see docs/import.md), or a sensor's capture, as Devices saves it.`;

const FILE_ERRORS: Record<string, string> = {
    ENOENT: 'there is no such file',
    EACCES: 'permission to read it was denied',
};

function causeOf(error: unknown): string {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return FILE_ERRORS[code] ?? message;
}

function oneOf<T extends string>(option: string, value: string | undefined, choices: readonly T[]): T {
    const choice = choices.find((candidate) => candidate === value);
    if (!choice) throw new Error(`--${option} must be one of ${choices.join(', ')}`);
    return choice;
}

async function main(): Promise<number> {
    const { values, positionals: files } = parseArgs({
        options: {
            type: { type: 'string' },
            mount: { type: 'string' },
            json: { type: 'boolean' },
            help: { type: 'boolean', short: 'h' },
        },
        allowPositionals: true,
    });
    if (values.help) {
        console.log(USAGE);
        return 0;
    }
    const type = oneOf('type', values.type, SESSION_TYPES);
    const mount = oneOf('mount', values.mount, MOUNTS);
    if (files.length === 0) throw new Error('Name at least one recording');

    let exitCode = 0;
    for (const file of files) {
        try {
            // npm runs scripts from the project's root, not from where the command was typed.
            const { events, samples, warnings } = await analyseFile(resolve(process.env.INIT_CWD ?? '.', file), type, mount);
            console.log(values.json ? JSON.stringify({ file, events, samples }) : formatTable(file, events));
            for (const warning of warnings) console.error(`${file}: warning: ${warning}`);
        } catch (error) {
            console.error(`${file}: ${causeOf(error)}`);
            exitCode = 1;
        }
    }
    return exitCode;
}

main().then(
    (exitCode) => (process.exitCode = exitCode),
    (error) => {
        console.error(`${causeOf(error)}\n${USAGE}`);
        process.exitCode = 2;
    }
);
