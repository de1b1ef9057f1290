export { ProfileScreen as default } from '@/src/components/profile/ProfileScreen';
