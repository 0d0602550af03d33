export { ActionsScreen as default } from '@/features/chart/screens/ActionsScreen';
