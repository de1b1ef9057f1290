export { SettingsScreen as default } from '@/src/components/settings/SettingsScreen';
