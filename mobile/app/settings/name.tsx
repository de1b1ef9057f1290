export { NameScreen as default } from '@/src/components/account/NameScreen';
