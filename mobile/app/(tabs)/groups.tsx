export { GroupsScreen as default } from '@/src/components/groups/GroupsScreen';
