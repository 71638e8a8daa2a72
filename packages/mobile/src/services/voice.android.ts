import { requireNativeModule } from 'expo';
import type { Voice } from './voice';

/** In modules/lasting-voice. expo-speech shuts its engine down with the activity, which a recording outlives. */
export const voice = requireNativeModule<Voice>('LastingVoice');
