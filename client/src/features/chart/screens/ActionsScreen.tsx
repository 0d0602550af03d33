import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, ScreenBody, Section } from '@/components/ui';
import { DischargeAdvisedRow } from '@/features/transfers/components/DischargeAdvisedRow';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

import { ACTION_GROUPS, listAllowedActions, type ChartAction } from '../services/actions';

export function ActionsScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('chart.actions.title')}>
      {(visit) => (
        <ScreenBody>
          <PatientBanner visit={visit} />
          {ACTION_GROUPS.map((group) => (
            <ActionGroup key={group} group={group} visit={visit} />
          ))}
        </ScreenBody>
      )}
    </VisitScreen>
  );
}

function ActionGroup({ group, visit }: { group: ChartAction['group']; visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const { permissions } = useFacility();
  const actions = listAllowedActions(visit.status, permissions).filter(
    (action) => action.group === group,
  );
  if (actions.length === 0) {
    return null;
  }
  return (
    <Section title={t(`chart.actions.groups.${group}`)}>
      <ListGroup>
        {actions.map(({ name, icon, getPath }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={group === 'corrections' ? 'warning' : 'primary'}
            title={t(`chart.actions.names.${name}`)}
            onPress={() => router.replace(getPath(visit))}
          />
        ))}
        {actions.some(({ name }) => name === 'discharge') && <DischargeAdvisedRow visit={visit} />}
      </ListGroup>
    </Section>
  );
}
