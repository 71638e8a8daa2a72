import type { ViewStyle } from 'react-native';

/** A phone's views already move without being redrawn. */
export const chartLayers: Record<'window' | 'sliding' | 'tile', ViewStyle> = { window: {}, sliding: {}, tile: {} };
