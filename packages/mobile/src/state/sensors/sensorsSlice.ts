import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sensor } from '../../services/sensors/sensorFeed';
import type { RadioState } from '../../services/sensors/transport';

interface SensorsState {
    list: readonly Sensor[];
    radio: RadioState;
}

const initialState: SensorsState = { list: [], radio: 'unknown' };

export const sensorsSlice = createSlice({
    name: 'sensors',
    initialState,
    reducers: {
        sensorsChanged: (state, action: PayloadAction<readonly Sensor[]>) => ({ ...state, list: action.payload }),
        radioChanged: (state, action: PayloadAction<RadioState>) => ({ ...state, radio: action.payload }),
    },
    selectors: {
        selectSensors: (state) => state.list,
        selectRadio: (state) => state.radio,
        selectHasConnectedSensor: (state) => state.list.some(({ status }) => status === 'connected'),
    },
});

export const { selectSensors, selectRadio, selectHasConnectedSensor } = sensorsSlice.selectors;
