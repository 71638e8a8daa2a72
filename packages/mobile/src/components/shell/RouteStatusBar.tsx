import { useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAppTheme } from '../../styles/theme';

const DARK_TOPPED = ['(tabs)', '(auth)', 'profile-setup', 'live', 'board'];

/** It follows the route by itself, so that a move does not redraw the navigator around it. */
export function RouteStatusBar() {
    const segments: string[] = useSegments();
    const darkHeader = useAppTheme().dark || segments.some((segment) => DARK_TOPPED.includes(segment));
    return <StatusBar style={darkHeader ? 'light' : 'dark'} />;
}
