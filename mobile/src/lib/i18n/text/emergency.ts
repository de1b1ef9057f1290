import { defineText } from './define';

export const emergency = defineText({ en: {}, it: {}, de: {} });
