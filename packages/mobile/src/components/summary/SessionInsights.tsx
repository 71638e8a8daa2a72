import type { SessionInsights as Reply } from '@cricket/shared/contract';
import { useState } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { useInsightsQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton, Caption, Notice, useAttempt } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { InsightCard } from '../insights/InsightCard';

function whyUnavailable(session: LocalSession, online: boolean): string | null {
    if (!online) return 'You are offline. Insights need a connection.';
    if (!session.stored) return 'Insights are available once this session has reached the server.';
    if (!session.eventCount) return `Insights need at least one ${TYPE_WORDS[session.type].one}.`;
    return null;
}

export function SessionInsights({ session, canAsk }: { session: LocalSession; canAsk: boolean }) {
    const online = useAppSelector((state) => selectSync(state).online);
    const { attempt, busy, failure } = useAttempt('sync', { what: 'The insights could not be fetched.', inline: true });
    const [asked, setAsked] = useState<{ about: string; reply: Reply }>();
    const { data = [] } = useInsightsQuery(session.playerId);
    const about = [session.id, session.type, session.startedAt, session.eventCount, session.avgPeakSpeedKmh].join();
    const { items = [], message: whyNone } = asked?.about === about ? asked.reply : {};
    const listed = data.filter((card) => card.source === 'model' && card.sessionIds[0] === session.id);
    // The phone keeps only the newest cards, so an old session's are in the reply alone.
    const cards = listed.length ? listed : items;
    const reason = whyUnavailable(session, online);

    const ask = () => attempt(async () => setAsked({ about, reply: await sync.requestInsights(session.id) }));

    return (
        <>
            {canAsk && (
                <ActionButton kind="tonal" icon="lightbulb-outline" disabled={!!reason} loading={busy} onPress={ask}>
                    Get insights
                </ActionButton>
            )}
            {canAsk && reason && <Caption>{reason}</Caption>}
            {failure && <Notice tone="error">{failure.message}</Notice>}
            {whyNone && !cards.length && <Notice tone="info">{whyNone}</Notice>}
            {cards.map((card) => (
                <InsightCard key={card.id} insight={card} shownId={session.id} />
            ))}
        </>
    );
}
