import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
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
          <OpenRequests visit={visit} />
          {ACTION_GROUPS.map((group) => (
            <ActionGroup key={group} group={group} visit={visit} />
          ))}
        </ScreenBody>
      )}
    </VisitScreen>
  );
}

function OpenRequests({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  if (visit.pending_transfers.length === 0 && visit.open_ot_cases.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {visit.pending_transfers.map(({ id, target_kind }) => (
        <ListRow
          key={id}
          icon={ArrowRightLeft}
          tone="info"
          title={t(`chart.header.pendingTransfers.${target_kind}`)}
          onPress={() => router.replace('/transfers')}
        />
      ))}
      {visit.open_ot_cases.map(({ id, procedure }) => (
        <ListRow
          key={id}
          icon={CalendarClock}
          tone="info"
          title={t('chart.actions.otCase', { procedure })}
          onPress={() => router.replace(`/ot-cases/${id}`)}
        />
      ))}
    </ListGroup>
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
        {actions.flatMap(({ name, icon, getPath }) => [
          name === 'discharge' && <DischargeAdvisedRow key="adviseDischarge" visit={visit} />,
          <ListRow
            key={name}
            icon={icon}
            tone={group === 'corrections' ? 'warning' : 'primary'}
            title={t(`chart.actions.names.${name}`)}
            onPress={() => router.replace(getPath(visit))}
          />,
        ])}
      </ListGroup>
    </Section>
  );
}
