export { EmergencyScreen as default } from '@/src/components/emergency/EmergencyScreen';
