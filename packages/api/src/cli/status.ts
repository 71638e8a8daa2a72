import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { connect } from 'node:tls';
import { DAY_MS } from '@cricket/shared/training';
import type { Config } from '../config/settings';
import { codeOf, OperatorError } from '../errors';
import type { ClockReport } from '../services/clockJudge';
import { diskSpaceAt } from '../services/diskSpace';
import { checkMail, readLastMail } from '../services/mail.service';
import { readLastBackup } from '../services/nightlyBackup.service';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

/** `unknown` is for what cannot be checked from here. */
type Verdict = [state: 'ok' | 'PROBLEM' | 'unknown', words: string];

const OLDEST_BACKUP_MS = 2 * DAY_MS;
const RENEW_WITHIN_MS = 14 * DAY_MS;
/** A short-lived certificate is renewed when a third of its life is left. */
const RENEW_WITHIN_SHARE = 0.2;
const TIMEOUT_MS = 5000;

const when = (time: string | number) => `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

async function disk(config: Config): Promise<Verdict> {
    const { state, freeBytes } = await diskSpaceAt(config.dataDir, config);
    const free = `${(freeBytes / 1e9).toFixed(1)} GB free at ${config.dataDir}.`;
    if (state === 'ok') return ['ok', free];
    return ['PROBLEM', `Only ${free} Phones keep their ${state === 'low' ? 'samples' : 'sessions'} until there is more.`];
}

async function backup({ nightlyBackup, dataDir, backupDir }: Config): Promise<Verdict> {
    if (nightlyBackup === 'off') return ['unknown', 'NIGHTLY_BACKUP is off, so backups are yours to make.'];
    const last = await readLastBackup(dataDir);
    if (!last) return ['unknown', 'None yet. The first is made within 10 minutes of starting.'];
    const good = last.lastGoodAt
        ? `The last good one was made at ${when(last.lastGoodAt)}, in ${backupDir}.`
        : 'There is no good one.';
    if (last.problem) return ['PROBLEM', `${last.problem} ${good}`];
    return [Date.now() - Date.parse(last.at) > OLDEST_BACKUP_MS ? 'PROBLEM' : 'ok', good];
}

async function mail(config: Config): Promise<Verdict> {
    if (!config.mail) return ['ok', 'Not set up, so you give out reset codes with `cricket-server reset-code`.'];
    const problem = await checkMail(config.mail);
    if (problem) return ['PROBLEM', problem];
    const last = await readLastMail(config.dataDir);
    if (last?.problem) return ['PROBLEM', `The last reset code, at ${when(last.at)}, was not sent. ${last.problem}`];
    return ['ok', 'The mail server answers.'];
}

/** As a phone would get it, so it must be trusted and name the host. */
async function certificateAt({ hostname, port }: URL): Promise<Buffer> {
    const socket = connect({ host: hostname, port: Number(port || 443), servername: isIP(hostname) ? undefined : hostname });
    try {
        await once(socket, 'secureConnect', { signal: AbortSignal.timeout(TIMEOUT_MS) });
        return socket.getPeerCertificate().raw;
    } finally {
        socket.destroy();
    }
}

async function certificate({ publicUrl, tls }: Config): Promise<Verdict> {
    let served = tls?.cert;
    try {
        if (publicUrl) served = await certificateAt(new URL(publicUrl));
    } catch (error) {
        return ['PROBLEM', `${publicUrl} gave no certificate that a phone would trust (${codeOf(error)}).`];
    }
    if (!served) return ['unknown', 'Set PUBLIC_URL to the address that phones use, and it will be checked.'];
    const { validFrom, validTo } = new X509Certificate(served);
    const [from, to] = [Date.parse(validFrom), Date.parse(validTo)];
    const isDue = to - Date.now() < Math.min(RENEW_WITHIN_MS, RENEW_WITHIN_SHARE * (to - from));
    return isDue ? ['PROBLEM', `Good only until ${when(to)}. Renew it.`] : ['ok', `Good until ${when(to)}.`];
}

function clock(report: ClockReport | null): Verdict {
    const reads = `It reads ${when(Date.now())}.`;
    if (report?.isDoubted) return ['PROBLEM', `${reads} The server's own records, or the phones, disagree. Set the time.`];
    return report?.agreedAt
        ? ['ok', `${reads} A phone agreed at ${when(report.agreedAt)}.`]
        : ['unknown', `${reads} No phone has confirmed it.`];
}

async function askServer(config: Config): Promise<{ server: Verdict; report: ClockReport | null }> {
    if (config.database.kind !== 'postgres') {
        const report = (await (await findRunningServer(config))?.clock()) ?? null;
        return { server: report ? ['ok', 'Running, on the embedded database.'] : ['PROBLEM', 'Not running.'], report };
    }
    try {
        return {
            server: ['ok', 'PostgreSQL answers.'],
            report: await withExistingDatabase(config, ({ clocks }) => clocks.report()),
        };
    } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        return { server: ['PROBLEM', error.message], report: null };
    }
}

export async function printStatus(config: Config): Promise<void> {
    if (!existsSync(config.dataDir))
        throw new OperatorError(`DATA_DIR (${config.dataDir}) does not exist. Use the server's settings.`);
    const { server, report } = await askServer(config);
    const verdicts: Record<string, Verdict> = {
        [config.database.kind === 'postgres' ? 'Database' : 'Server']: server,
        Disk: await disk(config),
        Backup: await backup(config),
        Mail: await mail(config),
        Certificate: await certificate(config),
        Clock: clock(report),
    };
    for (const [name, [state, words]] of Object.entries(verdicts)) console.log(`${name.padEnd(13)}${state.padEnd(9)}${words}`);
    if (Object.values(verdicts).some(([state]) => state === 'PROBLEM')) process.exitCode = 1;
}
