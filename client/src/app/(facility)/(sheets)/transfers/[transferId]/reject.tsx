export { RejectTransferScreen as default } from '@/features/transfers/screens/RejectTransferScreen';
