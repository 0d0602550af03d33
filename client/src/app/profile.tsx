export { ProfileScreen as default } from '@/features/facilities/screens/ProfileScreen';
