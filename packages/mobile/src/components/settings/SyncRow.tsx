import moment from 'moment';
import { sync } from '../../services/sync/instance';
import { standingOf, type SyncStatus } from '../../services/sync/syncStatus';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton } from '../common';
import { SettingsRow } from './SettingsRow';

function describe(status: SyncStatus): { icon: string; detail: string } {
    const { online, pending, failed, failure } = status;
    if (online && failure) return { icon: 'cloud-alert', detail: `${failure.message} (${moment(failure.at).format('HH:mm')})` };
    const waiting = `${pending} waiting to be sent`;
    return {
        offline: { icon: 'cloud-off-outline', detail: pending ? `Offline, ${waiting}` : 'Offline, nothing waiting' },
        failed: { icon: 'cloud-alert', detail: `${failed} refused by the server. History shows which` },
        sending: { icon: 'cloud-sync-outline', detail: waiting },
        waiting: { icon: 'cloud-sync-outline', detail: waiting },
        outOfTouch: { icon: 'cloud-alert', detail: "Can't check the server for changes" },
        checking: { icon: 'cloud-sync-outline', detail: 'Checking for changes' },
        synced: { icon: 'cloud-check-outline', detail: 'Everything is saved to your account' },
    }[standingOf(status)];
}

export function SyncRow() {
    const status = useAppSelector(selectSync);
    const retry = (
        <ActionButton kind="text" onPress={() => void sync.retry()}>
            Sync now
        </ActionButton>
    );
    return (
        <SettingsRow
            title="Sync"
            {...describe(status)}
            control={status.online && (status.pending || status.contact === 'lost' || status.failure) ? retry : null}
        />
    );
}
