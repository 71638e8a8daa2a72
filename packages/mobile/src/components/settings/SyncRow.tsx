import moment from 'moment';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton } from '../common';
import { SettingsRow } from './SettingsRow';

function describe({ online, pending, failed, syncing, behind, failure }: ReturnType<typeof selectSync>) {
    const waiting = `${pending} waiting to be sent`;
    if (!online) return { icon: 'cloud-off-outline', detail: pending ? `Offline, ${waiting}` : 'Offline, nothing waiting' };
    if (failure) return { icon: 'cloud-alert', detail: `${failure.message} (${moment(failure.at).format('HH:mm')})` };
    if (failed) return { icon: 'cloud-alert', detail: `${failed} refused by the server. History shows which` };
    if (behind && !pending) return { icon: 'cloud-alert', detail: "Can't check the server for changes" };
    if (pending || syncing) return { icon: 'cloud-sync-outline', detail: pending ? waiting : 'Checking for changes' };
    return { icon: 'cloud-check-outline', detail: 'Everything is saved to your account' };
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
            control={status.online && (status.pending || status.behind || status.failure) ? retry : null}
        />
    );
}
