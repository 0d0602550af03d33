export { ignoreSsoReturnLink as redirectSystemPath } from '@/features/auth/services/ignoreSsoReturnLink';
