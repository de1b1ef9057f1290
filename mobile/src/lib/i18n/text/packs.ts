import { defineText } from './define';

export const packs = defineText({ en: {}, it: {}, de: {} });
