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
}

interface Dependencies {
    cache: KeyValueStore;
    presetServer: string | null;
    owners(): Promise<string[]>;
}

const describe = ({ userId, server, email }: SavedAccount): KeptAccount => ({
    userId,
    server,
    emailHint: email.replace(/^(.)[^@]*/, '$1•••'),
});

/** The accounts whose data is on this phone, and the one server to which each belongs. Make one call at a time. */
export class KeptAccounts {
    /** As of the last time that nobody was signed in. */
    readonly leftovers = new ObservableValue<readonly KeptAccount[]>([]);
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

    /** For when nobody is signed in: forgets the accounts that left nothing, and lists the rest. */
    async review(justLeft?: SavedAccount): Promise<void> {
        const kept = (await this.onPhone()).map((account) => (account.userId === justLeft?.userId ? describe(justLeft) : account));
        await (kept.length ? this.stored.write(kept) : this.stored.clear());
        this.leftovers.set(kept);
    }

    private async onPhone(): Promise<KeptAccount[]> {
        const known = (await this.stored.read()) ?? [];
        return (await this.deps.owners()).map(
            (userId) =>
                known.find((account) => account.userId === userId) ?? { userId, server: this.deps.presetServer, emailHint: null }
        );
    }
}
