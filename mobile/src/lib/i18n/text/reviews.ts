import { defineText } from './define';

export const reviews = defineText({ en: {}, it: {}, de: {} });
