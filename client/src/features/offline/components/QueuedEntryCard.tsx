import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AppText, BedTag, Button, Card, Notice, Row, RowText } from '@/components/ui';
import { MeasurementList } from '@/features/vitals/components/MeasurementList';
import { listQueuedVitals } from '@/features/vitals/services/queuedVitals';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import { useOfflineContext } from '../services/OfflineContext';
import { getRefusalMessage, type QueuedEntry } from '../services/queuedEntry';
import { useConfirmedDiscard } from '../services/useConfirmedDiscard';
import { QueuedBadge } from './QueuedBadge';

export function QueuedEntryCard({ entry }: { entry: QueuedEntry }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { id, kind, body, visit, refusal } = entry;
  const [reading] = listQueuedVitals(visit, [entry], useFacility().vitals_rules);
  const time = formatRecentTime(kind === 'vitals' ? body.taken_at : body.written_at, now);
  return (
    <Card>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <RowText title={visit.patient.name} subtitle={formatPatientIdentity(visit.patient)} />
      </Row>
      <Row wrap justify="space-between">
        <AppText variant="label" color="textSecondary">
          {t(`offline.queue.kinds.${kind}`, { time })}
        </AppText>
        <QueuedBadge visitId={visit.id} entryId={id} />
      </Row>
      {reading && <MeasurementList reading={reading} />}
      {kind === 'note' && <AppText selectable>{body.text}</AppText>}
      {refusal && <Notice tone="danger" message={getRefusalMessage(refusal)} />}
      {refusal && <RefusedEntryActions entry={entry} />}
    </Card>
  );
}

function RefusedEntryActions({ entry }: { entry: QueuedEntry }) {
  const { t } = useTranslation();
  const { syncQueue } = useOfflineContext();
  const confirmDiscard = useConfirmedDiscard();
  const canFix = usePermission('write_chart');

  function discardEntry() {
    const title = t('offline.discard.title', { name: entry.visit.patient.name });
    void confirmDiscard(title, () => syncQueue.discardEntry(entry));
  }

  return (
    <Row>
      <Button grow label={t('offline.discard.action')} onPress={discardEntry} />
      {canFix && (
        <Button
          grow
          variant="primary"
          icon={Pencil}
          label={t('offline.fix.action')}
          onPress={() => router.push(`/sync-queue/${entry.id}`)}
        />
      )}
    </Row>
  );
}
