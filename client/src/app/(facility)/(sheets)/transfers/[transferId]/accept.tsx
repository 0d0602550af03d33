export { AcceptTransferScreen as default } from '@/features/transfers/screens/AcceptTransferScreen';
