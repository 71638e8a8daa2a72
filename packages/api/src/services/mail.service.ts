import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport, type Transporter } from 'nodemailer';
import { isLoopback } from '../config/loopback';
import type { Config } from '../config/settings';
import { writeDurably } from '../db/durableFiles';
import { codeOf } from '../errors';

type Mail = NonNullable<Config['mail']>;

export interface LastMail {
    at: string;
    problem: string | null;
}

const TIMEOUT_MS = 15_000;
/** For each step of a check, which someone is waiting for. */
const CHECK_TIMEOUT_MS = 4000;

const PROBLEMS: Record<string, string> = {
    EAUTH: 'refused the user name or password in SMTP_URL',
    ETLS: 'offers no TLS that can be trusted',
    EENVELOPE: 'refused the sender (MAIL_FROM) or the recipient',
    EMESSAGE: 'refused the message',
};

/** The mail server's own words are left out, since they can quote an address. */
const problemOf = (error: unknown) =>
    `The mail server ${PROBLEMS[codeOf(error) ?? ''] ?? `could not be reached (${codeOf(error)})`}.`;

async function connected(mail: Mail, timeoutMs: number, job: (transport: Transporter) => Promise<unknown>): Promise<void> {
    const transport = createTransport({
        url: mail.smtpUrl,
        // A reset code is as good as a password, so it never leaves this machine unencrypted.
        requireTLS: !isLoopback(new URL(mail.smtpUrl).hostname.replace(/^\[|\]$/g, '')),
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
    });
    await job(transport).finally(() => transport.close());
}

export const sendMail = (mail: Mail, to: string, subject: string, text: string): Promise<void> =>
    connected(mail, TIMEOUT_MS, (transport) => transport.sendMail({ from: mail.from, to, subject, text }));

/** Connects and signs in, sending nothing. Gives what is wrong, or null. */
export const checkMail = (mail: Mail): Promise<string | null> =>
    connected(mail, CHECK_TIMEOUT_MS, (transport) => transport.verify()).then(() => null, problemOf);

const outcomeIn = (dataDir: string) => join(dataDir, 'last-mail.json');

export const readLastMail = (dataDir: string): Promise<LastMail | null> =>
    readFile(outcomeIn(dataDir), 'utf8')
        .then(JSON.parse)
        .catch(() => null);

/** Keeps the outcome for `status`, and passes a failure on. */
export async function keepingOutcome(dataDir: string, at: Date, sending: Promise<void>): Promise<void> {
    const outcome: LastMail = { at: at.toISOString(), problem: await sending.then(() => null, problemOf) };
    await writeDurably(outcomeIn(dataDir), JSON.stringify(outcome));
    await sending;
}
