export { CreateFacilityScreen as default } from '@/features/facilities/screens/CreateFacilityScreen';
