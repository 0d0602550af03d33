export { PatientDetailScreen as default } from '@/features/chart/screens/PatientDetailScreen';
