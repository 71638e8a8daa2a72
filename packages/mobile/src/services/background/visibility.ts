import { AppState } from 'react-native';
import { type Observable, ObservableValue } from '../observable';

const visible = new ObservableValue(AppState.currentState !== 'background');
// An "inactive" app on iOS is still on the screen, as under the control centre.
AppState.addEventListener('change', (state) => state !== 'inactive' && visible.set(state === 'active'));

/** False while the phone is locked, another app is in front, or the browser's tab is hidden. */
export const appVisible: Observable<boolean> = visible;
