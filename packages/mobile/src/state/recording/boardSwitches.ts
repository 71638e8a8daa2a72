import { ObservableValue } from '../../services/observable';
import { RememberedSwitch } from '../../services/rememberedSwitch';

export const lightBoard = new RememberedSwitch('live.lightBoard');

export const pocketLocked = new ObservableValue(false);
