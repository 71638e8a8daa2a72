import { Notice } from './Notice';

export function ReadFailure({ onRetry }: { onRetry(): void }) {
    return (
        <Notice tone="error" action={{ label: 'Retry', onPress: onRetry }}>
            The sessions on this phone could not be read.
        </Notice>
    );
}
