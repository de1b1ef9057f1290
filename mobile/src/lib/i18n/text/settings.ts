import { defineText } from './define';

export const settings = defineText({ en: {}, it: {}, de: {} });
