export { AdmitScreen as default } from '@/features/admissions/screens/AdmitScreen';
