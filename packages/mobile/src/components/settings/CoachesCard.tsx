import type { NamedLink } from '@cricket/shared/contract';
import moment from 'moment';
import { sync } from '../../services/sync/instance';
import { useLinksQuery } from '../../state/links/linkQueries';
import { ActionButton, Hint, Notice, Section, Text, useAttempt, useConfirm } from '../common';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import { SettingsRow } from './SettingsRow';

function CoachRow({ link }: { link: NamedLink }) {
    const confirm = useConfirm();
    const { busy, attempt } = useAttempt('account');

    const revoke = async () => {
        const agreed = await confirm({
            title: `Unlink ${link.displayName}?`,
            message: 'They will no longer see your sessions. Your invite code changes, so they cannot use it again.',
            confirmLabel: 'Revoke access',
            destructive: true,
        });
        if (!agreed) return;
        await attempt(() => sync.revokeLink(link.id));
    };

    return (
        <SettingsRow
            icon="whistle-outline"
            title={link.displayName}
            detail={`Since ${moment(link.createdAt).format('D MMM YYYY')}`}
            control={
                <ActionButton kind="danger" accessibilityHint={`Unlinks ${link.displayName}`} loading={busy} onPress={revoke}>
                    Revoke
                </ActionButton>
            }
        />
    );
}

export function CoachesCard() {
    const { data: links, isError, refetch } = useLinksQuery();
    return (
        <Section title="Your coaches">
            {isError ? (
                <Notice tone="error" action={{ label: 'Retry', onPress: refetch }}>
                    Your coaches could not be read.
                </Notice>
            ) : null}
            {links?.map((link) => (
                <CoachRow key={link.id} link={link} />
            ))}
            {links?.length === 0 ? (
                <AfterFirstPull what="coaches">
                    <Text variant="bodyMedium">No coach is linked yet.</Text>
                </AfterFirstPull>
            ) : null}
            <Hint>
                A linked coach sees your profile, sessions, workload and insights, and can add notes and record for you. They cannot
                edit or delete your sessions.
            </Hint>
        </Section>
    );
}
