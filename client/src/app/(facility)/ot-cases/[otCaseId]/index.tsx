export { OtCaseScreen as default } from '@/features/ot/screens/OtCaseScreen';
