import { defineText } from './define';

export const groups = defineText({ en: {}, it: {}, de: {} });
