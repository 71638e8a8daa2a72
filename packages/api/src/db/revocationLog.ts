import { hash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { idField } from '@cricket/shared/contract';
import { array, type InferType, lazy, object, type Schema, string } from 'yup';
import { codeOf, OperatorError } from '../errors';
import { unwritableDataDir } from './dataFolder';
import { flushFolder, unlessMissing } from './durableFiles';
import type { DatabaseLocation } from './open';

// What users have deleted or withdrawn, kept outside the database so that restoring a backup cannot undo it.

const DETAILS = {
    /** By the token hashes the account's other phones learn to wipe their copies. */
    account: object({ userId: idField(), tokenHashes: array(string().required()).required() }),
    note: object({ sessionId: idField(), noteId: idField() }),
    link: object({ linkId: idField() }),
    session: object({ userId: idField(), sessionId: idField() }),
    password: object({ userId: idField() }),
    /** A managed player, deleted by their coach. */
    player: object({ userId: idField(), coachId: idField() }),
    handover: object({ userId: idField(), emailHash: string().required() }),
};

type Kind = keyof typeof DETAILS;
export type Revocation = { [K in Kind]: { kind: K } & InferType<(typeof DETAILS)[K]> }[Kind];
export type LogEntry = Revocation & { id: string; at: string };

const heading = object({
    id: idField(),
    at: string().datetime().required(),
    kind: string().oneOf(Object.keys(DETAILS)).required(),
});
const entrySchema = lazy((value): Schema => (heading.isValidSync(value) ? DETAILS[value.kind as Kind] : heading));

export const revocationLogIn = (dataDir: string): string => join(dataDir, 'revocations.log');

/** So that a folder which cannot be written stops the start, and not somebody's deletion. */
export async function createRevocationLog(dataDir: string): Promise<void> {
    try {
        await mkdir(dataDir, { recursive: true, mode: 0o700 });
        await appendFile(revocationLogIn(dataDir), '', { mode: 0o600 });
        await flushFolder(dataDir);
    } catch (error) {
        throw unwritableDataDir(error);
    }
}

/** The line break comes first, so that an entry never joins a line which a crash cut short. */
const appendLines = (path: string, lines: string[]) =>
    appendFile(path, lines.map((line) => `\n${line}`).join(''), { mode: 0o600, flush: true });

export const appendToLog = (dataDir: string, entries: LogEntry[]): Promise<void> =>
    appendLines(
        revocationLogIn(dataDir),
        entries.map((entry) => JSON.stringify(entry))
    );

type Places = { dataDir: string; backupDir: string; database: DatabaseLocation };

const shortHash = (text: string) => hash('sha256', text).slice(0, 8);
const stemsOf = ({ dataDir, backupDir }: Places) => [
    `${dataDir}-revocations`,
    join(backupDir, `revocations-${shortHash(dataDir)}`),
];

/**
 * A data folder that is put back from a copy brings its old log with it, so there is another beside it, and one with the
 * backups. They get only the entries whose changes were committed. Their names come from the folder's and from PostgreSQL's
 * address, so that a trial restore elsewhere deletes nothing here.
 */
export function logCopiesOf(places: Places): string[] {
    const { database } = places;
    const address = database.kind === 'postgres' ? `-${shortHash(database.url.replace(/^.*@|\?.*$/g, ''))}` : '';
    return stemsOf(places).map((stem) => `${stem}${address}.log`);
}

/** The copies that apply to this database. One that has none yet may have been restored from another, and takes that one's. */
export async function findLogCopies(places: Places): Promise<string[]> {
    const found = logCopiesOf(places).filter(existsSync);
    if (found.length > 0 || places.database.kind !== 'postgres') return found;
    for (const stem of stemsOf(places)) {
        const paths = (await readdir(dirname(stem)).catch(() => [])).map((name) => join(dirname(stem), name));
        found.push(...paths.filter((path) => path.startsWith(`${stem}-`) && path.endsWith('.log')));
    }
    return found;
}

export const logCopiesIn = (backupDir: string): string[] =>
    readdirSync(backupDir)
        .filter((name) => /^revocations.*\.log$/.test(name))
        .map((name) => join(backupDir, name));

export async function appendToCopy(path: string, lines: string[]): Promise<void> {
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await appendLines(path, lines);
}

/** The whole lines of a log, by id. They are not checked, which would be slow, and nearly all will have been applied. */
export async function readLinesById(path: string): Promise<Map<string, string>> {
    const text = (await readFile(path, 'utf8').catch(unlessMissing)) ?? '';
    return new Map(Array.from(text.matchAll(/^\{"id":"([\da-f-]{36})".*\}/gm), ([line, id]) => [id, line]));
}

/** Null for a line that was cut short: its request failed, so nobody was told that it had been done. */
export function parseLine(line: string): LogEntry | null {
    const text = line.replace(/\0+$/, '');
    if (text === '' || (text.startsWith('{') && !text.includes('}'))) return null;
    return entrySchema.validateSync(JSON.parse(text), { strict: true });
}

async function* readLog(path: string): AsyncGenerator<LogEntry> {
    let lineNumber = 0;
    try {
        for await (const line of (await open(path)).readLines()) {
            lineNumber++;
            const entry = parseLine(line);
            if (entry) yield entry;
        }
    } catch (error) {
        const fault = codeOf(error)
            ? `cannot be read (${codeOf(error)})`
            : `has a line that this version cannot read (${lineNumber})`;
        throw new OperatorError(`The revocation log ${path} ${fault}.`);
    }
}

/** This folder's log and those of other machines, as one. */
export async function readRevocations(dataDir: string, otherLogs: string[]): Promise<LogEntry[]> {
    const paths = [revocationLogIn(dataDir)].filter(existsSync).concat(otherLogs);
    const entries: LogEntry[] = [];
    for (const path of paths) for await (const entry of readLog(path)) entries.push(entry);
    return entries;
}

/** Adds what this folder's log lacks, so that the next restore does not depend on the other logs being named again. */
export async function adoptRevocations(dataDir: string, entries: LogEntry[]): Promise<void> {
    await createRevocationLog(dataDir);
    const missing = new Map(entries.map((entry) => [entry.id, entry]));
    for (const entry of await readRevocations(dataDir, [])) missing.delete(entry.id);
    await appendToLog(dataDir, [...missing.values()]);
}
