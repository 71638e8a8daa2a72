import { Dimensions, useWindowDimensions } from 'react-native';
import { layout } from '../../styles/theme';

/** By the screen's shorter side and not the window's, since a browser takes the keyboard off the window's height. */
export function useIsTablet(): boolean {
    const screen = Dimensions.get('screen');
    return Math.min(useWindowDimensions().width, screen.width, screen.height) >= layout.tabletSide;
}
