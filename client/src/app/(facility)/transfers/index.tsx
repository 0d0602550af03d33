export { TransfersScreen as default } from '@/features/transfers/screens/TransfersScreen';
