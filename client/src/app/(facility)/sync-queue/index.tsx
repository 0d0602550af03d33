export { SyncQueueScreen as default } from '@/features/offline/screens/SyncQueueScreen';
