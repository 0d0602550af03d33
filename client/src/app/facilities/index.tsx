export { FacilityPickerScreen as default } from '@/features/facilities/screens/FacilityPickerScreen';
