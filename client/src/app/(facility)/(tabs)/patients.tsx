export { WardListScreen as default } from '@/features/wardList/screens/WardListScreen';
