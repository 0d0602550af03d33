export { BedsScreen as default } from '@/features/beds/screens/BedsScreen';
