import { defineText } from './define';

export const welcome = defineText({ en: {}, it: {}, de: {} });
