import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  EmptyState,
  IconCircle,
  Notice,
  Row,
  RowText,
  ScreenBody,
} from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import { getErrorMessage } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import { useDocumentAction, type DocumentName } from '../services/documents';

const DOCUMENT_ICONS = {
  'discharge-summary': FileText,
  statement: ReceiptIndianRupee,
  wristband: QrCode,
};
const ACTIONS = [
  { action: 'print', icon: Printer },
  { action: 'share', icon: Share2 },
] as const;

export function DocumentsScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('documents.title')}>
      {(visit) => <DocumentList visit={visit} />}
    </VisitScreen>
  );
}

function DocumentList({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const canReadChart = usePermission('read_chart');
  const mutation = useDocumentAction(visit.id);
  const isActive = visit.status === 'active';

  if (visit.status === 'cancelled') {
    return (
      <EmptyState
        icon={FileText}
        title={t('documents.cancelledTitle')}
        message={t('documents.cancelledMessage')}
      />
    );
  }
  return (
    <ScreenBody>
      <PatientBanner visit={visit} />
      {isActive && <DocumentCard name="wristband" mutation={mutation} />}
      <DocumentCard name="statement" mutation={mutation} />
      {canReadChart && (
        <DocumentCard name="discharge-summary" mutation={mutation} isAwaitingDischarge={isActive} />
      )}
    </ScreenBody>
  );
}

interface DocumentCardProps {
  name: DocumentName;
  /** Shared by all cards, because the phone shows one print or share dialog at a time. */
  mutation: ReturnType<typeof useDocumentAction>;
  isAwaitingDischarge?: boolean;
}

function DocumentCard({ name, mutation, isAwaitingDischarge }: DocumentCardProps) {
  const { t } = useTranslation();
  const title = t(`documents.${name}.title`);
  const lastAction = mutation.variables?.name === name ? mutation.variables.action : undefined;
  return (
    <Card role="group" aria-label={title}>
      <Row gap="md">
        <IconCircle icon={DOCUMENT_ICONS[name]} size={40} />
        <RowText title={title} subtitle={t(`documents.${name}.hint`)} />
      </Row>
      {lastAction && mutation.isError && (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <Row>
        {isAwaitingDischarge ? (
          <Badge label={t('documents.awaitingDischarge')} />
        ) : (
          ACTIONS.map(({ action, icon }) => (
            <Button
              key={action}
              grow
              icon={icon}
              label={t(`documents.${action}`)}
              isBusy={mutation.isPending && action === lastAction}
              isDisabled={mutation.isPending && action !== lastAction}
              onPress={() => mutation.mutate({ name, action })}
            />
          ))
        )}
      </Row>
    </Card>
  );
}
