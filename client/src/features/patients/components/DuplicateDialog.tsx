import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Dialog, QueryContent } from '@/components/ui';

import { usePatient } from '../services/patients';
import { PatientCard } from './PatientCard';

export type DuplicateChoice = 'openMatch' | 'saveAnyway' | 'cancel';

export interface DuplicateDialogProps {
  matchId: string;
  onChoose: (choice: DuplicateChoice) => void;
}

/** Shows the registered patient who has the same mobile and name. */
export function DuplicateDialog({ matchId, onChoose }: DuplicateDialogProps) {
  const { t } = useTranslation();
  const matchQuery = usePatient(matchId);
  return (
    <Dialog title={t('patients.duplicate.title')} onClose={() => onChoose('cancel')}>
      <QueryContent isInline query={matchQuery}>
        {(match) => (
          <Column gap="lg">
            <AppText color="textSecondary">{t('errorCodes.possible_duplicate')}</AppText>
            <PatientCard patient={match} onPress={() => onChoose('openMatch')} />
            <Column gap="sm">
              <Button
                variant="primary"
                label={t('patients.duplicate.openMatch')}
                onPress={() => onChoose('openMatch')}
              />
              <Button
                label={t('patients.duplicate.saveAnyway')}
                onPress={() => onChoose('saveAnyway')}
              />
            </Column>
          </Column>
        )}
      </QueryContent>
    </Dialog>
  );
}
