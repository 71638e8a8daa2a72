import { useLiveAll } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { selectRadio, selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { SaveFailure, SensorTrouble, StandingNotice } from '../live/LiveMessage';
import { troubleWith } from '../live/liveNotices';

/** Under the tiles: whatever about the whole net needs the coach's attention. One player's lost sensor shows on their tile. */
export function NetMessage({ recordings }: { recordings: readonly Recording[] }) {
    const saveFailed = useLiveAll(recordings, (all) => all.some((live) => live.saveFailed));
    const storageFull = useLiveAll(recordings, (all) => all.some((live) => live.samplesGivenUp));
    const wornIds = useLiveAll(recordings, (all) => all.flatMap(({ deviceIds }) => deviceIds ?? []).join('\n')).split('\n');
    const worn = useAppSelector(selectSensors).filter(({ id }) => wornIds.includes(id));
    const trouble = troubleWith(worn, useAppSelector(selectRadio), false);

    if (saveFailed) return <SaveFailure recordings={recordings} />;
    if (trouble) return <SensorTrouble trouble={trouble} />;
    return <StandingNotice recording={recordings[0]} storageFull={storageFull} />;
}
