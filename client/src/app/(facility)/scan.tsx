export { ScanScreen as default } from '@/features/scanner/screens/ScanScreen';
