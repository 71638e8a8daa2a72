// Expo inlines these at build time, but only where they are spelled out in full.
export const SENSOR_SERVICE_UUID = process.env.EXPO_PUBLIC_SENSOR_SERVICE_UUID || '03e248c5-a485-4f76-818c-3c9f2e96e684';
export const MOTION_CHARACTERISTIC_UUID =
    process.env.EXPO_PUBLIC_MOTION_CHARACTERISTIC_UUID || 'c9564223-32bd-4051-b702-2272bb5558ac';
