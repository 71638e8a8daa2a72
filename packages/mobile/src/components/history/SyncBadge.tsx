import type { LocalSession } from '../../db/sessionTypes';
import { Tag } from '../common';

/** A session that a coach recorded and the server refused, so the player does not have it. */
export const isUndelivered = (session: LocalSession): boolean =>
    !session.stored && session.syncState === 'failed' && !session.may.change;

export function NewNoteBadge({ session }: { session: LocalSession }) {
    return (
        session.hasUnreadNote && (
            <Tag tone="info" icon="message-text-outline">
                New note
            </Tag>
        )
    );
}

export function SyncBadge({ session }: { session: LocalSession }) {
    if (isUndelivered(session))
        return (
            <Tag tone="error" icon="alert-circle-outline">
                Not delivered
            </Tag>
        );
    if (!session.stored)
        return (
            <Tag tone="warning" icon="cloud-off-outline">
                not synced
            </Tag>
        );
    if (session.syncState === 'failed')
        return (
            <Tag tone="error" icon="alert-circle-outline">
                Upload failed
            </Tag>
        );
    if (session.syncState !== 'synced')
        return (
            <Tag tone="neutral" icon="cloud-upload-outline">
                Uploading
            </Tag>
        );
    return null;
}
