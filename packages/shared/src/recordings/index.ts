export { fileInMemory, type Progress, type RecordingFile } from './files';
export { RECORDING_LIMITS, RecordingError } from './limits';
export * from './readRecording';
export * from './samples';
