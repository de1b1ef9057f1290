import { defineText } from './define';

export const lock = defineText({ en: {}, it: {}, de: {} });
