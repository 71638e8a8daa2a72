import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useToday } from '../../hooks/useToday';
import type { Player } from '../../hooks/useWorkload';
import { saveFile } from '../../services/saveFile';
import { useAttempt } from '../common';
import { useRoster } from '../players/useRoster';
import { SettingsRow } from '../settings/SettingsRow';
import { ExportModal } from './ExportModal';
import { ReportModal } from './ReportModal';
import { squadCsv } from './squadCsv';

export function ReportRow({ player }: { player: Player }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <SettingsRow icon="printer-outline" title="Four-week report" onPress={() => setOpen(true)} />
            {open && <ReportModal player={player} onDismiss={() => setOpen(false)} />}
        </>
    );
}

export function ExportRow({ title, playerId }: { title: string; playerId?: string }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <SettingsRow icon="download-outline" title={title} onPress={() => setOpen(true)} />
            {open && <ExportModal title={title} playerId={playerId} onDismiss={() => setOpen(false)} />}
        </>
    );
}

function SquadRow() {
    const { roster } = useRoster();
    const today = useToday();
    const { attempt } = useAttempt('export', { what: 'The file could not be saved.' });
    if (!roster?.length) return null;
    const save = () => attempt(() => saveFile(`squad-workload-${today}.csv`, 'text/csv', squadCsv(roster)));
    return (
        <>
            <SettingsRow icon="table-large" title="Save the squad's workload" detail="The last 7 days, as a CSV" onPress={save} />
            <Divider />
        </>
    );
}

/** For Settings. `player` is null for a coach. */
export function ExportRows({ player }: { player: Player | null }) {
    return (
        <View>
            {player ? (
                <>
                    <ReportRow player={player} />
                    <Divider />
                </>
            ) : (
                <SquadRow />
            )}
            <ExportRow title="Export my data" />
        </View>
    );
}
