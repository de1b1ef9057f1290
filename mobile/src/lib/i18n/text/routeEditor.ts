import { defineText } from './define';

export const routeEditor = defineText({ en: {}, it: {}, de: {} });
