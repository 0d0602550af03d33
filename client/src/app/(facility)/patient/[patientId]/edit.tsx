export { EditPatientScreen as default } from '@/features/patients/screens/EditPatientScreen';
