export { LinkMobileScreen as default } from '@/features/auth/screens/LinkMobileScreen';
