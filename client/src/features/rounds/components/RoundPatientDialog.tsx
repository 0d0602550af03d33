import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Dialog } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { useServerNow } from '@/shared/serverClock';

import { RoundPatientRow } from './RoundPatientRow';

interface RoundPatientDialogProps {
  visits: Schemas['Visit'][];
  currentVisitId: string;
  recordedIds: string[];
  onSelect: (visit: Schemas['Visit']) => void;
  onClose: () => void;
}

/** Lets an interrupted round continue at any bed. */
export function RoundPatientDialog({
  visits,
  currentVisitId,
  recordedIds,
  onSelect,
  onClose,
}: RoundPatientDialogProps) {
  const { t } = useTranslation();
  const now = useServerNow();

  function renderBadge(visitId: string) {
    if (visitId === currentVisitId) {
      return <Badge tone="info" label={t('rounds.round.current')} />;
    }
    return (
      recordedIds.includes(visitId) && (
        <Badge tone="success" icon={Check} label={t('rounds.round.recorded')} />
      )
    );
  }

  return (
    <Dialog title={t('rounds.round.choosePatient')} onClose={onClose}>
      <Column>
        {visits.map((visit) => (
          <RoundPatientRow
            key={visit.id}
            visit={visit}
            now={now}
            trailing={renderBadge(visit.id)}
            onPress={() => onSelect(visit)}
          />
        ))}
      </Column>
    </Dialog>
  );
}
