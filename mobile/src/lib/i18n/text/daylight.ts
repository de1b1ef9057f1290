import { defineText } from './define';

export const daylight = defineText({ en: {}, it: {}, de: {} });
