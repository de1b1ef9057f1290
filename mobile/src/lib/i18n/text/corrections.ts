import { defineText } from './define';

export const corrections = defineText({ en: {}, it: {}, de: {} });
