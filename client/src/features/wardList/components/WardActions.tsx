import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DividedRows, ListRow, Row } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

type WardPage = 'round' | 'handover';

interface WardActionsProps {
  wards: Schemas['Ward'][];
  /** Without it, each button first asks for the ward. */
  wardId?: string;
}

export function WardActions({ wards, wardId }: WardActionsProps) {
  const { t } = useTranslation();
  const canWriteChart = usePermission('write_chart');
  const [requestedPage, setRequestedPage] = useState<WardPage>();

  function openPage(page: WardPage, pageWardId = wardId) {
    if (pageWardId) {
      setRequestedPage(undefined);
      router.push(`/wards/${pageWardId}/${page}`);
    } else {
      setRequestedPage(page);
    }
  }

  return (
    <>
      <Row wrap>
        <Button
          grow
          icon={ClipboardList}
          label={t('wardList.handover')}
          onPress={() => openPage('handover')}
        />
        {canWriteChart && (
          <Button
            grow
            icon={ListChecks}
            label={t('wardList.startRound')}
            onPress={() => openPage('round')}
          />
        )}
      </Row>
      {requestedPage && (
        <Dialog title={t('wardList.chooseWard')} onClose={() => setRequestedPage(undefined)}>
          <DividedRows>
            {wards.map(({ id, name, ward_type }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={ward_type.name}
                onPress={() => openPage(requestedPage, id)}
              />
            ))}
          </DividedRows>
        </Dialog>
      )}
    </>
  );
}
