import { useWindowDimensions } from 'react-native';
import { layout } from '../../styles/theme';

export type TabBarShape = 'bar' | 'rail';

/** A bar along the bottom of a phone, and a rail down the left of a tablet. */
export function useTabBarShape(): TabBarShape {
    const { width, height } = useWindowDimensions();
    return Math.min(width, height) < layout.tabletSide ? 'bar' : 'rail';
}
