import { LIMITS, type RosterPlayer } from '@cricket/shared/contract';
import { useState } from 'react';
import { sync } from '../../services/sync/instance';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, FormModal, Text, useAttempt } from '../common';
import { CodeToShare } from '../settings/CodeToShare';
import { handoverMessage, inGroups } from './codeMessages';

function HandOverModal({ player: { id, displayName }, onClose }: { player: RosterPlayer; onClose: () => void }) {
    const [code, setCode] = useState<string | null>(null);
    const { attempt, busy, failure } = useAttempt('account', { inline: true });
    const submit = () => void attempt(async () => setCode(await sync.requestHandover(id)));
    return (
        <FormModal visible title={`Hand over ${displayName}`} onDismiss={onClose}>
            {code ? (
                <CodeToShare testID="handover-code" code={inGroups(code)} message={handoverMessage(displayName, code)}>
                    {`Give it only to the player or a parent. They choose Create account, then “I have a hand-over code”. It works once, within ${LIMITS.handoverDays} days.`}
                </CodeToShare>
            ) : (
                <>
                    <Text variant="bodyMedium">
                        With a code, the player or a parent creates an account that has all of this history. You stay linked as
                        their coach, but from then on only they can correct or delete it. A new code ends any earlier one.
                    </Text>
                    <SubmitButton submission={{ submit, busy, failure }}>Get a code</SubmitButton>
                </>
            )}
            <ActionButton kind="text" onPress={onClose}>
                {code ? 'Done' : 'Cancel'}
            </ActionButton>
        </FormModal>
    );
}

export function HandOverButton({ player }: { player: RosterPlayer }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <ActionButton kind="outlined" icon="account-arrow-right-outline" onPress={() => setOpen(true)}>
                Hand over
            </ActionButton>
            {open ? <HandOverModal player={player} onClose={() => setOpen(false)} /> : null}
        </>
    );
}
