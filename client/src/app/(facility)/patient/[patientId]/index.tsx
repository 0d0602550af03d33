export { PatientRecordScreen as default } from '@/features/patients/screens/PatientRecordScreen';
