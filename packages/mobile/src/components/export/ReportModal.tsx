import { dateOfDay, dayOfDate } from '@cricket/shared/training';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { type Player, useWorkload } from '../../hooks/useWorkload';
import { printPage } from '../../services/export/printPage';
import { selectProfile, selectUnits } from '../../state/account/accountSlice';
import { useTrainingQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { ActionButton, Field, FormModal, Notice, ReadFailure, Text, useAttempt } from '../common';
import { COMMENT_LENGTH, REPORT_HISTORY_DAYS, reportHtml } from './report';

export function ReportModal({ player, onDismiss }: { player: Player; onDismiss(): void }) {
    const units = useAppSelector(selectUnits);
    const author = useAppSelector(selectProfile)?.displayName ?? '';
    const today = dayOfDate(useToday(player.utcOffsetMin));
    const { training } = useWorkload(player);
    const history = useTrainingQuery({ playerId: player.id, fromDay: dateOfDay(today - REPORT_HISTORY_DAYS) });
    const { control, getValues } = useForm({ defaultValues: { comment: '' } });
    const { attempt, busy, failure } = useAttempt('report', { what: 'The report could not be made.', inline: true });
    const sessions = training?.complete ? history.currentData : undefined;

    const print = () =>
        sessions &&
        attempt(() =>
            printPage(`cricket-report-${dateOfDay(today)}`, reportHtml({ player, sessions, today, units, author, ...getValues() }))
        );

    return (
        <FormModal visible title="Four-week report" onDismiss={() => getValues('comment') || onDismiss()}>
            <Text variant="bodyMedium">One page on {player.displayName}: overs against the limits, and speeds week by week.</Text>
            <Field
                control={control}
                name="comment"
                label="Your comment"
                hint={`Optional, up to ${COMMENT_LENGTH} characters`}
                multiline
                numberOfLines={4}
                maxLength={COMMENT_LENGTH}
            />
            {history.isError && <ReadFailure onRetry={history.refetch} />}
            {training?.complete === false && (
                <Notice tone="info">The report waits until all the sessions are on this phone.</Notice>
            )}
            {failure && <Notice tone="error">{failure.message}</Notice>}
            <ActionButton icon="printer-outline" disabled={!sessions} loading={busy} onPress={print}>
                Make report
            </ActionButton>
            <ActionButton kind="text" onPress={onDismiss}>
                Close
            </ActionButton>
        </FormModal>
    );
}
