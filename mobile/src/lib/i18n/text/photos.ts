import { defineText } from './define';

export const photos = defineText({ en: {}, it: {}, de: {} });
