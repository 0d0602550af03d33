export { WaitingCasesScreen as default } from '@/features/ot/screens/WaitingCasesScreen';
