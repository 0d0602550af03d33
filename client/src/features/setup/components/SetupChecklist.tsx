import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Check from 'lucide-react-native/icons/check';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Layers from 'lucide-react-native/icons/layers';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Column, ListGroup, ListRow, ProgressBar, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import { useSetupSummary } from '../services/setupSummary';

type StepName = 'ward_type' | 'ward' | 'bed' | 'price_item' | 'doctor';

interface Step {
  name: StepName;
  icon: LucideIcon;
  href: string;
  prerequisite?: StepName;
  isOptional?: boolean;
}

const STEPS: Step[] = [
  { name: 'ward_type', icon: Layers, href: '/setup/ward-types/new' },
  { name: 'ward', icon: Grid2x2, href: '/setup/wards/new', prerequisite: 'ward_type' },
  { name: 'bed', icon: Bed, href: '/setup/beds/new', prerequisite: 'ward' },
  { name: 'price_item', icon: IndianRupee, href: '/setup/prices', isOptional: true },
  { name: 'doctor', icon: Stethoscope, href: '/staff/invite?role=doctor' },
];
const REQUIRED_STEPS = STEPS.filter((step) => !step.isOptional);

/** Shows an admin what is missing before the first admission. Otherwise it renders nothing. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const canManageSetup = usePermission('manage_setup');
  const { data: summary } = useSetupSummary();
  if (!canManageSetup || !summary || isSetupComplete(summary)) {
    return null;
  }
  const doneCount = REQUIRED_STEPS.filter((step) => isStepDone(summary, step.name)).length;
  return (
    <ListGroup>
      <Column gap="sm" style={styles.header}>
        <Row wrap justify="space-between">
          <AppText role="heading" variant="heading">
            {t('setup.checklist.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('setup.checklist.progress', { done: doneCount, total: REQUIRED_STEPS.length })}
          </AppText>
        </Row>
        <ProgressBar fraction={doneCount / REQUIRED_STEPS.length} />
      </Column>
      {STEPS.map((step) => (
        <StepRow key={step.name} step={step} summary={summary} />
      ))}
    </ListGroup>
  );
}

function StepRow({ step, summary }: { step: Step; summary: Schemas['SetupSummary'] }) {
  const { t } = useTranslation();
  const title = t(`setup.checklist.steps.${step.name}.title`);
  if (isStepDone(summary, step.name)) {
    return (
      <ListRow
        icon={Check}
        tone="success"
        title={title}
        trailing={<Badge tone="success" label={t('common.done')} />}
      />
    );
  }
  const isAvailable = !step.prerequisite || isStepDone(summary, step.prerequisite);
  return (
    <ListRow
      icon={step.icon}
      tone={isAvailable ? 'info' : 'neutral'}
      title={title}
      subtitle={t(`setup.checklist.steps.${step.name}.hint`)}
      trailing={step.isOptional && <Badge label={t('setup.checklist.optional')} />}
      onPress={isAvailable ? () => router.push(step.href) : undefined}
    />
  );
}

export function isSetupComplete(summary: Schemas['SetupSummary']): boolean {
  return REQUIRED_STEPS.every((step) => isStepDone(summary, step.name));
}

function isStepDone(summary: Schemas['SetupSummary'], stepName: StepName): boolean {
  return summary[`${stepName}_count`] > 0;
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
