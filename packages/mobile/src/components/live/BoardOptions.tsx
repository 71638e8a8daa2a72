import type { SessionType, Units } from '@cricket/shared/contract';
import { formatSpeed, readTargetSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useObserved } from '../../hooks/useObserved';
import type { Player } from '../../hooks/useWorkload';
import { sync } from '../../services/sync/instance';
import { lightBoard, pocketLocked } from '../../state/recording/boardSwitches';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Choice, Field, FormModal, useSubmit } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { BoardButton } from './BoardButton';

const LOOKS = [
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light, for sun' },
] as const;

interface Target {
    player: Player;
    type: SessionType;
    units: Units;
}

const targetSchema = (units: Units) =>
    object({
        speed: string()
            .defined()
            .test('speed', (typed, { createError }) => {
                const { problem } = readTargetSpeed(typed, units);
                return !problem || createError({ message: problem });
            }),
    });

function TargetForm({ player, type, units, onSaved }: Target & { onSaved: () => void }) {
    const speeds = { batting: null, bowling: null, ...player.targetSpeeds };
    const form = useForm({
        resolver: yupResolver(targetSchema(units)),
        defaultValues: { speed: speeds[type] === null ? '' : formatSpeed(speeds[type], units) },
    });
    const submission = useSubmit(form, async ({ speed }) => {
        await sync.editProfile({ targetSpeeds: { ...speeds, [type]: readTargetSpeed(speed, units).kmh ?? null } }, player.id);
        onSaved();
    });
    return (
        <>
            <Field
                control={form.control}
                name="speed"
                label={`Target ${TYPE_WORDS[type].speed.toLowerCase()}, ${UNIT_LABEL[units]}`}
                inputMode="decimal"
                hint={`The board counts the ${TYPE_WORDS[type].many} that reach it. Leave it empty for none.`}
                onSubmitEditing={submission.submit}
            />
            <SubmitButton submission={submission}>Save target</SubmitButton>
        </>
    );
}

/** A button, and the dialog that it opens. `target` is for one player's board. */
export function BoardOptions({ target }: { target?: Target }) {
    const [open, setOpen] = useState(false);
    const light = useObserved(lightBoard);
    const close = () => setOpen(false);
    const lock = () => {
        close();
        pocketLocked.set(true);
    };
    return (
        <>
            <BoardButton kind="quiet" icon="tune-variant" label="Board options" iconOnly onPress={() => setOpen(true)} />
            <FormModal visible={open} title="Board options" onDismiss={close}>
                <Choice
                    label="Board"
                    value={light ? 'light' : 'dark'}
                    options={LOOKS}
                    onChange={(look) => lightBoard.choose(look === 'light')}
                />
                {target ? <TargetForm {...target} onSaved={close} /> : null}
                <ActionButton kind="tonal" icon="lock-outline" onPress={lock}>
                    Pocket lock
                </ActionButton>
                <ActionButton kind="text" onPress={close}>
                    Close
                </ActionButton>
            </FormModal>
        </>
    );
}
