import { defineText } from './define';

export const members = defineText({ en: {}, it: {}, de: {} });
