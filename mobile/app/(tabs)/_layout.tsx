export { MainTabs as default } from '@/src/components/shell/MainTabs';
