import { ActionButton, Notice, type Submission } from '../common';

interface Props {
    submission: Submission;
    kind?: 'filled' | 'danger';
    disabled?: boolean;
    children: string;
}

export function SubmitButton({ submission: { submit, busy, failure }, ...button }: Props) {
    return (
        <>
            {failure ? (
                <Notice
                    tone="error"
                    action={failure.canRetry && !button.disabled ? { label: 'Retry', onPress: submit } : undefined}
                >
                    {failure.message}
                </Notice>
            ) : null}
            <ActionButton onPress={submit} loading={busy} {...button} />
        </>
    );
}
