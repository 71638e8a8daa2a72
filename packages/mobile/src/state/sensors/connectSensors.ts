import type { Dispatch } from '@reduxjs/toolkit';
import { account } from '../../services/account/instance';
import { sensors } from '../../services/sensors/instance';
import { MAX_SENSORS } from '../../services/sensors/sensorHub';
import { draftCleared } from '../sessionDraft/sessionDraftSlice';
import { sensorsSlice } from './sensorsSlice';

const { radioChanged, sensorsChanged } = sensorsSlice.actions;

export function connectSensors(dispatch: Dispatch): void {
    dispatch(radioChanged(sensors.radio.get()));
    sensors.radio.subscribe((radio) => dispatch(radioChanged(radio)));
    sensors.sensors.subscribe((list) => dispatch(sensorsChanged(list)));

    account.state.subscribe((state) => {
        if (state.phase === 'ready') {
            sensors.mostInUse = MAX_SENSORS[state.profile.role];
            void sensors.switchAccount(state.userId);
        } else if (state.phase === 'signedOut') {
            dispatch(draftCleared());
            if (state.reason === 'deleted') void sensors.eraseAccount(state.deletedUserId);
            // A recording outlives an expired sign-in, so its sensors must too.
            else if (state.reason !== 'expired') void sensors.switchAccount(null);
        }
    });
}
