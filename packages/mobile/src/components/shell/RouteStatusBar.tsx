import { useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useObserved } from '../../hooks/useObserved';
import { lightBoard } from '../../state/recording/boardSwitches';
import { useAppTheme } from '../../styles/theme';

const DARK_TOPPED = ['(tabs)', '(auth)', 'profile-setup'];
const BOARDS = ['live', 'board'];

/** It follows the route by itself, so that a move does not redraw the navigator around it. */
export function RouteStatusBar() {
    const segments: string[] = useSegments();
    const darkHeader = useAppTheme().dark || segments.some((segment) => DARK_TOPPED.includes(segment));
    const darkBoard = !useObserved(lightBoard);
    const onBoard = segments.some((segment) => BOARDS.includes(segment));
    return <StatusBar style={(onBoard ? darkBoard : darkHeader) ? 'light' : 'dark'} />;
}
