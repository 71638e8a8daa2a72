import { LIMITS } from '@cricket/shared/contract';
import { END_THRESHOLD_DPS } from '@cricket/shared/motion';
import type { Recording } from '@cricket/shared/recordings';
import { asSentence } from '../../services/import/readFiles';
import { ActionButton, Notice, Section, Stat, StatRow } from '../common';
import { clockText } from '../history/sessionText';

export function FoundRecording({ recording, onChange }: { recording: Recording; onChange?: () => void }) {
    const { durationMs, rateHz, peakDps } = recording.figures;
    const warnings = [
        ...(durationMs > LIMITS.sessionMs ? ['A session holds two hours, so only the first two will be imported.'] : []),
        ...(peakDps < END_THRESHOLD_DPS ? ['Nothing in this recording turns fast enough to be a shot or a delivery.'] : []),
        ...recording.warnings.map(asSentence),
    ];
    return (
        <Section
            title={recording.format}
            action={
                onChange ? (
                    <ActionButton kind="text" compact onPress={onChange}>
                        Change
                    </ActionButton>
                ) : null
            }
        >
            <StatRow>
                <Stat value={clockText(durationMs)} label="Length" />
                <Stat value={`${Math.round(rateHz)} Hz`} label="Rate" />
                <Stat value={`${Math.round(peakDps)}°/s`} label="Fastest turn" />
            </StatRow>
            {warnings.map((warning) => (
                <Notice key={warning} tone="warning">
                    {warning}
                </Notice>
            ))}
        </Section>
    );
}
