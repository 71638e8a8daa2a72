import type { Dispatch } from '@reduxjs/toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { database } from '../../db/instance';
import type { AccountState } from '../../services/account/accountState';
import { account } from '../../services/account/instance';
import { startFollowingApp } from '../../services/background/instance';
import { appVisible } from '../../services/background/visibility';
import { crashReporter } from '../../services/crash/instance';
import { announcer, recorder } from '../../services/recorder/instance';
import { simulator } from '../../services/sensors/instance';
import { sync } from '../../services/sync/instance';
import { lightBoard } from './boardSwitches';
import { recordingSlice } from './recordingSlice';

const KEEP_AWAKE_TAG = 'recording';

async function holdScreenOn(on: boolean): Promise<void> {
    // Android ignores a tag that it already holds, even if its window is new. A refusal does not stop the recording.
    await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    if (on) await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
}

async function followAccount(state: AccountState): Promise<void> {
    if (state.phase === 'ready') announcer.units = state.profile.units;
    await database.ready;
    const recording = recorder.state.get().recordings.length > 0;
    // A sign-in that merely expired lets the recording run on to its End.
    const ending = recording && state.phase === 'signedOut' && state.reason !== 'expired';
    await Promise.all([
        ending && (state.reason === 'deleted' ? recorder.discard() : recorder.keep()),
        recorder.setOwner(state.phase === 'ready' ? state.userId : null),
    ]);
}

export function connectRecording(dispatch: Dispatch): void {
    const { recordingChanged, mutedChanged } = recordingSlice.actions;
    let active = false;

    recorder.state.subscribe(({ recordings }) => {
        if (active === recordings.length > 0) return;
        active = !active;
        dispatch(recordingChanged(active));
        sync.setRecording(active);
        void holdScreenOn(active);
    });
    if (simulator) {
        simulator.wearers = () =>
            recorder.state
                .get()
                .recordings.map(({ state }) => state.get().deviceIds ?? [])
                .filter((ids) => ids.length > 0);
    }
    recorder.cues.subscribe((cue) => announcer.announce(cue));
    announcer.muted.subscribe((muted) => dispatch(mutedChanged(muted)));
    void announcer.muted.restore();
    void lightBoard.restore();

    account.state.subscribe(
        (state) => void followAccount(state).catch((error: unknown) => crashReporter.record('recorder', error))
    );

    startFollowingApp();
    // A browser drops its wake lock in the background.
    appVisible.subscribe((visible) => visible && active && void holdScreenOn(true));
}
