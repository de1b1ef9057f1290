export { PacksScreen as default } from '@/src/components/packs/PacksScreen';
