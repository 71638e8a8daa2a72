import { useEffect, useState } from 'react';
import { countHeldSessions } from '../../db/takeOver';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import { crashReporter } from '../../services/crash/instance';
import { sync } from '../../services/sync/instance';
import { Notice, useAttempt, useConfirm, useToast } from '../common';

/** Offers what this phone holds of an account that had the same email on the same server, and that a restore has lost. */
export function EarlierAccount() {
    const [earlierId] = useObserved(account.kept.namesakes);
    const [count, setCount] = useState(0);
    const confirm = useConfirm();
    const toast = useToast();
    const { attempt } = useAttempt('account', { what: 'The sessions could not be brought along.' });

    useEffect(() => {
        if (!earlierId) return;
        sync.read(0, (sql) => countHeldSessions(sql, earlierId)).then(setCount, (error) => crashReporter.record('account', error));
    }, [earlierId]);

    const sessions = count === 1 ? '1 session' : `${count} sessions`;

    async function ask() {
        const sure = await confirm({
            title: `Bring ${sessions} along?`,
            message:
                'Your club’s server can lose a new account when it goes back to a backup. What this phone kept will join this account, where your coaches can see it. If it is not yours, cancel: you can remove it at Sign in.',
            confirmLabel: 'Bring along',
        });
        if (!sure) return;
        await account.bringAlong(earlierId);
        toast.show({ tone: 'success', message: `${sessions} added to your account` });
    }

    if (!earlierId || !count) return null;
    return (
        <Notice tone="info" action={{ label: 'Review', onPress: () => void attempt(ask) }}>
            This phone holds {sessions} from an earlier account with your email.
        </Notice>
    );
}
