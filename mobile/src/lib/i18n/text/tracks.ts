import { defineText } from './define';

export const tracks = defineText({ en: {}, it: {}, de: {} });
