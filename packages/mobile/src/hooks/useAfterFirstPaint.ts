import { useDeferredValue } from 'react';

/** False until the component is on screen, so that its costly or out-of-sight parts can follow without delaying it. */
export const useAfterFirstPaint = (): boolean => useDeferredValue(true, false);
