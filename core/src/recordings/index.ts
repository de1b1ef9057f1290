export { recordingFormat, RECORDINGS_MAX } from './format';
