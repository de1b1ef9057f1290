export { ExploreScreen as default } from '@/src/components/map/ExploreScreen';
