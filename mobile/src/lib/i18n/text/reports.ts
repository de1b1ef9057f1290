import { defineText } from './define';

export const reports = defineText({ en: {}, it: {}, de: {} });
