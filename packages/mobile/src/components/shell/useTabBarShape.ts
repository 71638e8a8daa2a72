import { useWindowDimensions } from 'react-native';
import { layout } from '../../styles/theme';

export type TabBarShape = 'bar' | 'slimRail' | 'fullRail';

/** A bar along the bottom of a phone, and a rail down the left of a tablet: a full one if two cards still fit beside it. */
export function useTabBarShape(): TabBarShape {
    const { width, height } = useWindowDimensions();
    if (Math.min(width, height) < layout.tabletSide) return 'bar';
    return width >= layout.rail + layout.page ? 'fullRail' : 'slimRail';
}
