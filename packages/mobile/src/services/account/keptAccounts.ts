import { plainText } from '@cricket/shared/contract';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { serverName } from '../api/serverAddress';
import { Refusal } from '../failure';
import { ObservableValue } from '../observable';
import { type KeyValueStore, type SavedAccount, StoredValue } from './accountStorage';

export interface KeptAccount {
    userId: string;
    /** Null only for what version 1.0.0 kept, in a build with no preset address. */
    server: string | null;
    /** Enough of the email for its owner to know it. Version 1.0.0 kept none. */
    emailHint: string | null;
    /** Tells whether an email is the same one, without showing it. */
    emailDigest?: string;
}

interface Dependencies {
    cache: KeyValueStore;
    presetServer: string | null;
    owners(): Promise<string[]>;
}

const digestOf = (userId: string, email: string) => bytesToHex(sha256(`${userId} ${plainText(email).trim().toLowerCase()}`));

const describe = ({ userId, server, email }: SavedAccount): KeptAccount => ({
    userId,
    server,
    emailHint: email.replace(/^(.)[^@]*/, '$1•••'),
    emailDigest: digestOf(userId, email),
});

/** The accounts whose data is on this phone, and the one server to which each belongs. Make one call at a time. */
export class KeptAccounts {
    /** As of the last time that nobody was signed in. */
    readonly leftovers = new ObservableValue<readonly KeptAccount[]>([]);
    /** The ids of earlier accounts with the email and the server of the one that is signed in. */
    readonly namesakes = new ObservableValue<readonly string[]>([]);
    private readonly stored: StoredValue<KeptAccount[]>;

    constructor(private readonly deps: Dependencies) {
        this.stored = new StoredValue(deps.cache, 'account.kept');
    }

    /** The database knows accounts by id alone, so this refuses an id whose data came from another server. */
    async admit(account: SavedAccount): Promise<void> {
        const kept = await this.onPhone();
        const home = kept.find(({ userId }) => userId === account.userId)?.server;
        if (home && home !== account.server) {
            throw new Refusal(
                `This phone holds this account’s data from ${serverName(home)}, and never sends it elsewhere. Sign in there to sync it, or remove it from this phone first.`
            );
        }
        await this.stored.write([...kept.filter(({ userId }) => userId !== account.userId), describe(account)]);
    }

    async findNamesakes({ userId, server, email }: SavedAccount): Promise<readonly string[]> {
        const isNamesake = (kept: KeptAccount) =>
            kept.userId !== userId && kept.server === server && kept.emailDigest === digestOf(kept.userId, email);
        const ids = ((await this.stored.read()) ?? []).filter(isNamesake).map((kept) => kept.userId);
        this.namesakes.set(ids.length ? (await this.deps.owners()).filter((id) => ids.includes(id)) : []);
        return this.namesakes.get();
    }

    /** For when nobody is signed in: forgets the accounts that left nothing, and lists the rest. */
    async review(justLeft?: SavedAccount): Promise<void> {
        const kept = (await this.onPhone()).map((account) => (account.userId === justLeft?.userId ? describe(justLeft) : account));
        await (kept.length ? this.stored.write(kept) : this.stored.clear());
        this.leftovers.set(kept);
        this.namesakes.set([]);
    }

    private async onPhone(): Promise<KeptAccount[]> {
        const known = (await this.stored.read()) ?? [];
        return (await this.deps.owners()).map(
            (userId) =>
                known.find((account) => account.userId === userId) ?? { userId, server: this.deps.presetServer, emailHint: null }
        );
    }
}
