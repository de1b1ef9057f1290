import { defineText } from './define';

export const suggestions = defineText({ en: {}, it: {}, de: {} });
