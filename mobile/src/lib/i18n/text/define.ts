export { defineText, type Language, LANGUAGES } from '@cengia/core/languages';
