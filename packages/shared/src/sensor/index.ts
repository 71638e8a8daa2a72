export * from './chunk';
export * from './packet';
export * from './parseRecording';
export * from './recordingRows';
export * from './sample';
export * from './sensorClock';
export * from './uuids';
