import { sync } from '../../services/sync/instance';
import { ActionButton, Section, useAttempt, useConfirm } from '../common';
import { inviteMessage } from '../players/codeMessages';
import { CodeToShare } from './CodeToShare';

export function InviteCodeCard({ code }: { code: string }) {
    const confirm = useConfirm();
    const renewal = useAttempt('account');

    const renew = async () => {
        const message = 'This code stops working. Coaches who are already linked stay linked.';
        if (await confirm({ title: 'Change your code?', message, confirmLabel: 'Change code' })) {
            await renewal.attempt(() => sync.renewInviteCode());
        }
    };

    return (
        <Section
            title="Invite code"
            action={
                <ActionButton kind="text" loading={renewal.busy} onPress={renew}>
                    New code
                </ActionButton>
            }
        >
            <CodeToShare testID="invite-code" code={code} message={inviteMessage(code)}>
                Give it to your coach. Any coach who has it can link to you.
            </CodeToShare>
        </Section>
    );
}
