import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { BedTag, Card, QueryContent, Row, RowText, Screen, useToast } from '@/components/ui';
import { goBack } from '@/shared/navigation';

import { useBed, useBlockBed } from '../services/beds';

export function BlockBedScreen() {
  const { t } = useTranslation();
  const { bedId } = useLocalSearchParams<{ bedId: string }>();
  const showToast = useToast();
  const bedQuery = useBed(bedId);
  const blockBed = useBlockBed(bedId);
  return (
    <Screen title={t('beds.block.title')}>
      <QueryContent query={bedQuery}>
        {({ label, ward_name }) => (
          <ReasonForm
            submitLabel={t('beds.block.action', { label })}
            onSubmit={blockBed.mutateAsync}
            onSuccess={() => {
              showToast(t('beds.block.done', { label }));
              goBack();
            }}
          >
            <Card>
              <Row gap="md">
                <BedTag label={label} />
                <RowText title={ward_name} subtitle={t('beds.block.hint')} />
              </Row>
            </Card>
          </ReasonForm>
        )}
      </QueryContent>
    </Screen>
  );
}
