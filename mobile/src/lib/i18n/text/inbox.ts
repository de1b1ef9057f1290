import { defineText } from './define';

export const inbox = defineText({ en: {}, it: {}, de: {} });
