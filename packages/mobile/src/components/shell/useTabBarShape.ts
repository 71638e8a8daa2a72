import { useIsTablet } from '../common';

export type TabBarShape = 'bar' | 'rail';

/** A bar along the bottom of a phone, and a rail down the left of a tablet. */
export const useTabBarShape = (): TabBarShape => (useIsTablet() ? 'rail' : 'bar');
