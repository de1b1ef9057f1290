import { defineText } from './define';

export const rankings = defineText({ en: {}, it: {}, de: {} });
