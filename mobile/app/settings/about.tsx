export { AboutScreen as default } from '@/src/components/about/AboutScreen';
