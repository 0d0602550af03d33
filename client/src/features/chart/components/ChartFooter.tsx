import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Row, ScreenFooter } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import { listAllowedActions, type ChartAction } from '../services/actions';

// In points at 100% font size. In a narrower window, only the screen's header lists all actions.
const MIN_FULL_ROW_WIDTH = 360;

/** The most frequent actions that the role may take, and the button that lists all of them. */
export function ChartFooter({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_FULL_ROW_WIDTH;
  const isCharting = usePermission('write_chart') && visit.status === 'active';
  const shortcutNames: ChartAction['name'][] = isCharting
    ? ['addVitals', 'addNote']
    : ['documents'];
  const shortcuts = listAllowedActions(visit.status, useFacility().permissions).filter(({ name }) =>
    shortcutNames.includes(name),
  );
  return (
    <ScreenFooter>
      <Row align="stretch">
        {shortcuts.map(({ name, icon, getPath }, index) => (
          <Button
            key={name}
            grow
            variant={index === 0 ? 'accent' : 'secondary'}
            icon={icon}
            label={t(`chart.actions.names.${name}`)}
            onPress={() => router.push(getPath(visit))}
          />
        ))}
        {(isWide || shortcuts.length === 0) && (
          <Button
            grow
            variant={shortcuts.length === 0 ? 'primary' : 'secondary'}
            label={t('chart.actions.title')}
            onPress={() => router.push(`/visits/${visit.id}/actions`)}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}
