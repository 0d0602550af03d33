export { RequestTransferScreen as default } from '@/features/transfers/screens/RequestTransferScreen';
