import { defineText } from './define';

export const blocks = defineText({ en: {}, it: {}, de: {} });
