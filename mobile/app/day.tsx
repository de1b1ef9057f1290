export { DayScreen as default } from '@/src/components/day/DayScreen';
