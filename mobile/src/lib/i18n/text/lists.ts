import { defineText } from './define';

export const lists = defineText({ en: {}, it: {}, de: {} });
