export { BeginnersScreen as default } from '@/src/components/beginners/BeginnersScreen';
