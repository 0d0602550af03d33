import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { useQueuedEntries } from '../services/useQueuedEntries';

interface QueuedBadgeProps {
  visitId: string;
  /** Without it, the badge stands for all entries of the visit. */
  entryId?: string;
}

/** Marks a patient or an entry that the server has not confirmed, and is otherwise empty. */
export function QueuedBadge({ visitId, entryId }: QueuedBadgeProps) {
  const { t } = useTranslation();
  const statuses = useQueuedEntries(visitId)
    .filter(({ id }) => !entryId || id === entryId)
    .map(({ status }) => status);

  if (statuses.includes('refused')) {
    return <Badge tone="danger" icon={CloudAlert} label={t('offline.badge.refused')} />;
  }
  if (statuses.includes('queued')) {
    return <Badge tone="info" icon={CloudUpload} label={t('offline.badge.queued')} />;
  }
  return null;
}
