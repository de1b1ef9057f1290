export { default } from '../../mobile/tailwind.config';
