import { defineText } from './define';

export const moderation = defineText({ en: {}, it: {}, de: {} });
