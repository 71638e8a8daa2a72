import { useIsFocused } from 'expo-router';
import { appVisible } from '../services/background/visibility';
import { useObserved } from './useObserved';

/** For what belongs to no route, such as a dialog. */
export const useAppVisible = (): boolean => useObserved(appVisible);

/** Redraw loops run only while this is true. On a locked iPhone frames are not paced, and a loop spins until iOS kills the app. */
export function useOnScreen(): boolean {
    const visible = useAppVisible();
    return useIsFocused() && visible;
}
