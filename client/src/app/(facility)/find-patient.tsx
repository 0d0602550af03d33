export { FindPatientScreen as default } from '@/features/patients/screens/FindPatientScreen';
