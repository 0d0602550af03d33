import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';

import { isSetupComplete } from './SetupChecklist';

/** Leads to the first admission. It shows only if the checklist was completed while mounted. */
export function SetupCompleteCard({ summary }: { summary: Schemas['SetupSummary'] }) {
  const { t } = useTranslation();
  const isComplete = isSetupComplete(summary);
  const [wasCompleteOnMount] = useState(isComplete);
  if (wasCompleteOnMount || !isComplete) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={Check}
        tone="success"
        title={t('setup.checklist.completeTitle')}
        subtitle={t('setup.checklist.completeMessage')}
      />
      <Button
        variant="accent"
        icon={UserPlus}
        label={t('dashboard.admitPatient')}
        onPress={() => router.replace('/find-patient')}
      />
    </Card>
  );
}
