export { recordingFormat, RECORDINGS_MAX } from './format';
export * from './lineDraft';
export * from './recordedDay';
