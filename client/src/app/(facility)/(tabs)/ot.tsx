export { OtBoardScreen as default } from '@/features/ot/screens/OtBoardScreen';
