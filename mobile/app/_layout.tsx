export { ErrorScreen as ErrorBoundary } from '@/src/components/shell/ErrorScreen';
export { Shell as default } from '@/src/components/shell/Shell';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
