import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that rows must give up room for their words. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= 1.3;
