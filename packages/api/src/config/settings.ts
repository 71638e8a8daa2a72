import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { type InferType, number, object, string, ValidationError } from 'yup';
import type { DatabaseLocation } from '../db/open';
import type { SampleLocation } from '../db/samples/open';
import { codeOf, OperatorError } from '../errors';
import { isLoopback } from './loopback';

/** For one account. */
export interface Limits {
    megabytes: number;
    sessions: number;
    notes: number;
    players: number;
    signIns: number;
}

export interface Config {
    host: string;
    port: number;
    database: DatabaseLocation;
    /** Holds the revocation log, whichever database is in use. */
    dataDir: string;
    samples: SampleLocation;
    backupDir: string;
    nightlyBackup: 'all' | 'no-samples' | 'off';
    webDir: string;
    simulator: boolean;
    mail: { smtpUrl: string; from: string } | null;
    tls: { cert: Buffer; key: Buffer } | null;
    trustedProxies: string[];
    allowPlainHttp: boolean;
    corsOrigins: string[];
    publicUrl: string | null;
    limits: Limits;
    /** Disk space to keep free. Null for the default, which depends on the disk. */
    reserveBytes: number | null;
    logLevel: string;
}

// Messages name the setting and never quote its value, which may hold a password.
const PORT_RULE = '${path} must be a whole number from 0 to 65535';
const LIMIT_RULE = '${path} must be a whole number above 0';
const limit = () => number().typeError(LIMIT_RULE).integer(LIMIT_RULE).min(1, LIMIT_RULE);
const flag = () => string().oneOf(['0', '1'], '${path} must be 0 or 1');
const url = (...schemes: string[]) =>
    string().test(
        'scheme',
        `\${path} must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}, with any # / or ? in its password percent-encoded`,
        (value) => value === undefined || (URL.canParse(value) && schemes.some((scheme) => value.startsWith(`${scheme}://`)))
    );
// Taken as written, these would put a new, empty database in a folder that nobody meant.
const folder = () =>
    string().matches(/^(?![~$%])\P{Cc}+$/u, '${path} must be a path written out, with no ~, variable or line break');
const s3Key = () => string().when('S3_URL', ([bucket], key) => (bucket ? key.required('${path} must be set with S3_URL') : key));
const list = (value = '') => value.split(/[\s,]+/).filter(Boolean);

function isProxyList(value?: string): boolean {
    // Express would read a bare number, which looks like a count of hops, as an address.
    if (list(value).some((entry) => /^\d+$/.test(entry))) return false;
    try {
        express().set('trust proxy', list(value));
        return true;
    } catch {
        return false;
    }
}

const settingsSchema = object({
    HOST: string().default('127.0.0.1'),
    PORT: number().typeError(PORT_RULE).integer(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
    DATA_DIR: folder().default('data'),
    BACKUP_DIR: folder(),
    NIGHTLY_BACKUP: string()
        .oneOf(['all', 'no-samples', 'off'] as const, '${path} must be all, no-samples or off')
        .default('all'),
    DATABASE_URL: url('postgres', 'postgresql').optional(),
    S3_URL: url('https', 'http').matches(/^[^?#@]*$/, "${path} must be the bucket's address alone"),
    S3_PREFIX: string()
        .matches(/^([\w-]+\/)+$/, '${path} must be letters, digits and dashes that end in /')
        .default('samples/'),
    S3_REGION: string().default('us-east-1'),
    S3_ACCESS_KEY: s3Key(),
    S3_SECRET_KEY: s3Key(),
    WEB_DIR: string().test(
        'built',
        "${path} must be a folder with the web app's index.html",
        (dir) => !dir || existsSync(join(dir, 'index.html'))
    ),
    SIMULATOR: flag(),
    SMTP_URL: url('smtp', 'smtps').matches(/:\/\/[^/]/, '${path} must name a mail server'),
    MAIL_FROM: string().matches(/\S@\S/, '${path} must be an email address').default('Cricket Sensor <no-reply@localhost>'),
    TLS_CERT: string(),
    TLS_KEY: string(),
    TRUST_PROXY: string().test('proxies', '${path} must list addresses or subnets, such as loopback or 10.0.0.0/8', isProxyList),
    ALLOW_PLAIN_HTTP: flag(),
    CORS_ORIGINS: string().test('origins', '${path} must list origins, such as http://localhost:8081', (value) =>
        list(value).every((origin) => URL.canParse(origin) && new URL(origin).origin === origin)
    ),
    PUBLIC_URL: url('https'),
    MAX_ACCOUNT_MB: limit().default(10_000),
    MAX_SESSIONS: limit().default(20_000),
    MAX_NOTES: limit().default(20_000),
    MAX_PLAYERS: limit().default(1000),
    MAX_SIGN_INS: limit().default(100),
    MIN_FREE_MB: limit(),
    LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Settings = InferType<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

function readSettings(env: Environment): Settings {
    const given = Object.keys(settingsSchema.fields).map((name) => [name, env[name]?.trim() || undefined]);
    try {
        return settingsSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
    } catch (error) {
        throw ValidationError.isError(error) ? new OperatorError(error.errors.join('\n')) : error;
    }
}

function readTls(settings: Settings): Config['tls'] {
    if (!settings.TLS_CERT && !settings.TLS_KEY) return null;
    const [cert, key] = (['TLS_CERT', 'TLS_KEY'] as const).map((name) => {
        const path = settings[name];
        if (!path) throw new OperatorError(`${name} is missing: a certificate and its key are set together`);
        try {
            return readFileSync(path);
        } catch (error) {
            throw new OperatorError(`${name} must name a readable file (${codeOf(error)})`);
        }
    });
    try {
        createSecureContext({ cert, key });
    } catch (error) {
        throw new OperatorError(`TLS_CERT and TLS_KEY must be a PEM certificate and its key (${codeOf(error)})`);
    }
    return { cert, key };
}

function sampleLocation({
    DATABASE_URL,
    S3_URL,
    S3_PREFIX,
    S3_REGION,
    S3_ACCESS_KEY = '',
    S3_SECRET_KEY = '',
}: Settings): SampleLocation {
    if (!S3_URL) return { kind: DATABASE_URL ? 'database' : 'folder' };
    return {
        kind: 's3',
        url: S3_URL,
        prefix: S3_PREFIX,
        region: S3_REGION,
        accessKeyId: S3_ACCESS_KEY,
        secretAccessKey: S3_SECRET_KEY,
    };
}

export function loadConfig(env: Environment): Config {
    const settings = readSettings(env);
    const dataDir = resolve(settings.DATA_DIR);
    const config: Config = {
        host: settings.HOST,
        port: settings.PORT,
        database: settings.DATABASE_URL ? { kind: 'postgres', url: settings.DATABASE_URL } : { kind: 'folder', dir: dataDir },
        dataDir,
        samples: sampleLocation(settings),
        backupDir: resolve(settings.BACKUP_DIR ?? join(dataDir, 'backups')),
        nightlyBackup: settings.NIGHTLY_BACKUP,
        webDir: resolve(settings.WEB_DIR ?? fileURLToPath(new URL('../../../mobile/dist', import.meta.url))),
        simulator: settings.SIMULATOR === '1',
        mail: settings.SMTP_URL ? { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM } : null,
        tls: readTls(settings),
        trustedProxies: list(settings.TRUST_PROXY),
        allowPlainHttp: settings.ALLOW_PLAIN_HTTP === '1',
        corsOrigins: list(settings.CORS_ORIGINS),
        publicUrl: settings.PUBLIC_URL ?? null,
        limits: {
            megabytes: settings.MAX_ACCOUNT_MB,
            sessions: settings.MAX_SESSIONS,
            notes: settings.MAX_NOTES,
            players: settings.MAX_PLAYERS,
            signIns: settings.MAX_SIGN_INS,
        },
        reserveBytes: settings.MIN_FREE_MB ? settings.MIN_FREE_MB * 1e6 : null,
        logLevel: settings.LOG_LEVEL,
    };
    if (!isLoopback(config.host) && !config.tls && config.trustedProxies.length === 0 && !config.allowPlainHttp) {
        throw new OperatorError(
            'HOST is not loopback, so passwords would cross the network unencrypted. ' +
                'Set TLS_CERT and TLS_KEY, or TRUST_PROXY, or for development ALLOW_PLAIN_HTTP=1.'
        );
    }
    return config;
}
