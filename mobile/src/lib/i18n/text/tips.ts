import { defineText } from './define';

export const tips = defineText({ en: {}, it: {}, de: {} });
