import AsyncStorage from '@react-native-async-storage/async-storage';
import { ObservableValue } from './observable';

/** A choice that belongs to the phone and not to an account. With no room to store it, it lasts until the app closes. */
export class RememberedSwitch extends ObservableValue<boolean> {
    constructor(private readonly key: string) {
        super(false);
    }

    async restore(): Promise<void> {
        this.set((await AsyncStorage.getItem(this.key).catch(() => null)) === 'true');
    }

    choose(on: boolean): void {
        this.set(on);
        AsyncStorage.setItem(this.key, String(on)).catch(() => {});
    }
}
