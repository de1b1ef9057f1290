export { SpotScreen as default } from '@/src/components/routeEditor/SpotScreen';
