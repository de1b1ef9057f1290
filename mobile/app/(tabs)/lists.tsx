export { ListsScreen as default } from '@/src/components/lists/ListsScreen';
