export { LinkMobileCodeScreen as default } from '@/features/auth/screens/LinkMobileCodeScreen';
