export { push } from '@cengia/mobile/src/lib/device/push';
