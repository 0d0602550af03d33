export { RegisterPatientScreen as default } from '@/features/patients/screens/RegisterPatientScreen';
