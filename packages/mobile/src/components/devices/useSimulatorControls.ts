import { DRIVERS } from '@cricket/shared/sensor';
import { useObserved } from '../../hooks/useObserved';
import { chooseFiles } from '../../services/import/chooseFiles';
import { readFiles } from '../../services/import/readFiles';
import type { MockTransport } from '../../services/sensors/mock/mockTransport';
import { selectSensors } from '../../state/sensors/sensorsSlice';
import { useAppSelector } from '../../state/store';
import { useToast } from '../common';
import { KINDS_ON_SALE } from './buyingGuides';

interface Control {
    label: string;
    icon?: string;
    disabled?: boolean;
    run: () => void;
}

export function useSimulatorControls(mock: MockTransport): { caption: string; main: Control[]; more: Control[] } {
    const toast = useToast();
    const radio = useObserved(mock.radio);
    const { steadyPlay, replaying } = useObserved(mock.activity);
    const twins = useObserved(mock.twins);
    const sparesOn = useObserved(mock.sparesOn);
    const streaming = useAppSelector((state) =>
        selectSensors(state).some(({ id, status }) => status === 'connected' && mock.owns(id))
    );
    const cannotMove = !streaming || replaying;

    const replay = async () => {
        try {
            const files = await chooseFiles('files');
            if (files.length) mock.replay([...(await readFiles(files)).samples]);
        } catch (error) {
            toast.show({ tone: 'error', message: `That file cannot be replayed: ${error instanceof Error ? error.message : ''}` });
        }
    };
    const replayControl: Control = replaying
        ? { label: 'Stop replay', icon: 'stop', run: () => mock.stopReplay() }
        : { label: 'Replay CSV', icon: 'file-delimited-outline', disabled: !streaming, run: replay };

    return {
        caption: replaying ? 'Replaying' : 'Simulator',
        main: [
            { label: 'Swing', disabled: cannotMove, run: () => mock.swing() },
            { label: 'Short burst', disabled: cannotMove, run: () => mock.shortBurst() },
        ],
        more: [
            steadyPlay
                ? { label: 'Stop steady play', icon: 'stop', run: () => mock.setSteadyPlay(false) }
                : { label: 'Steady play', icon: 'repeat', disabled: cannotMove, run: () => mock.setSteadyPlay(true) },
            { label: 'Drop out for 4 s', icon: 'signal-off', disabled: !streaming, run: () => mock.dropOut() },
            radio === 'off'
                ? { label: 'Bluetooth on', icon: 'bluetooth', run: () => mock.setRadio('ready') }
                : { label: 'Bluetooth off', icon: 'bluetooth-off', run: () => mock.setRadio('off') },
            radio === 'denied'
                ? { label: 'Permission granted', icon: 'shield-check-outline', run: () => mock.setRadio('ready') }
                : { label: 'Permission denied', icon: 'shield-lock-outline', run: () => mock.setRadio('denied') },
            replayControl,
            ...(sparesOn ? [] : [{ label: 'Add three more sensors', icon: 'plus', run: () => mock.sparesOn.set(true) }]),
            ...KINDS_ON_SALE.filter((kind) => !twins.includes(kind)).map((kind) => ({
                label: `Add ${DRIVERS[kind].maker}`,
                icon: 'plus',
                run: () => mock.addTwin(kind),
            })),
        ],
    };
}
