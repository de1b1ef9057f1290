export { RankingsScreen as default } from '@/src/components/rankings/RankingsScreen';
