import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFacilities } from '@/features/facilities/services/facilities';
import { useSession } from '@/shared/session/SessionProvider';

import { useSyncQueueState } from '../services/OfflineContext';
import { isUnsent, type QueuedEntry } from '../services/queuedEntry';

/** Reports the entries on this phone that the open facility's screens do not show. */
export function UnsentEntryNotices() {
  const { t } = useTranslation();
  const { session } = useSession();
  const { entries, hasColleagueEntries } = useSyncQueueState();
  const otherFacilityEntries = entries.filter(
    (entry) => isUnsent(entry) && entry.facilityId !== session?.facilityId,
  );
  return (
    <>
      {otherFacilityEntries.length > 0 && <FacilityNotices entries={otherFacilityEntries} />}
      {hasColleagueEntries && <Notice icon={Users} message={t('offline.notices.colleague')} />}
    </>
  );
}

function FacilityNotices({ entries }: { entries: QueuedEntry[] }) {
  const { t } = useTranslation();
  const { data: facilities } = useFacilities({ isPolling: false });
  const facilityNamesById = new Map(entries.map((entry) => [entry.facilityId, entry.facilityName]));

  return [...facilityNamesById].map(([facilityId, name]) => {
    const count = entries.filter((entry) => entry.facilityId === facilityId).length;
    const isDeactivated = facilities?.every(({ id }) => id !== facilityId);
    return (
      <Notice
        key={facilityId}
        tone={isDeactivated ? 'danger' : 'warning'}
        message={t(`offline.notices.${isDeactivated ? 'deactivated' : 'otherFacility'}`, {
          count,
          name,
        })}
      />
    );
  });
}
