export { Format } from '@cengia/core/wording';
