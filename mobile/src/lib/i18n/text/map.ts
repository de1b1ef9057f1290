import { defineText } from './define';

export const map = defineText({ en: {}, it: {}, de: {} });
