import { createTransport } from 'nodemailer';
import { isLoopback } from '../config/loopback';
import type { Config } from '../config/settings';

const TIMEOUT_MS = 15_000;

export async function sendMail(mail: NonNullable<Config['mail']>, to: string, subject: string, text: string): Promise<void> {
    const transport = createTransport({
        url: mail.smtpUrl,
        // A reset code is as good as a password, so it never leaves this machine unencrypted.
        requireTLS: !isLoopback(new URL(mail.smtpUrl).hostname.replace(/^\[|\]$/g, '')),
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    });
    try {
        await transport.sendMail({ from: mail.from, to, subject, text });
    } finally {
        transport.close();
    }
}
