import { defineText } from './define';

export const about = defineText({ en: {}, it: {}, de: {} });
