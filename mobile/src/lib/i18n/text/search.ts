import { defineText } from './define';

export const search = defineText({ en: {}, it: {}, de: {} });
