import { sync } from '../../services/sync/instance';
import { useNoticesQuery } from '../../state/sync/noticeQueries';
import { Notice, useAttempt } from '../common';

/** What the phone had to give up sending. Each stays until it is dismissed. */
export function SyncNotices() {
    const { data: notices = [] } = useNoticesQuery();
    const { attempt } = useAttempt('sync');
    return notices.map(({ id, message }) => (
        <Notice key={id} tone="warning" action={{ label: 'Dismiss', onPress: () => attempt(() => sync.dismissNotice(id)) }}>
            {message}
        </Notice>
    ));
}
