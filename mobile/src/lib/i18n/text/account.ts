import { defineText } from './define';

export const account = defineText({ en: {}, it: {}, de: {} });
