export * from './capture';
export * from './chunk';
export * from './drivers';
export * from './packet';
export * from './sample';
export * from './sensorCheck';
export * from './sensorClock';
export * from './uuids';
