import BedIcon from 'lucide-react-native/icons/bed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Column, Icon, ListRow, Section, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useMarkBedFree } from '@/features/beds/services/beds';
import { getErrorMessage } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

interface WardBedsProps {
  wardName: string;
  beds: Schemas['Bed'][];
  value: string | undefined;
  onChange: (bed: Schemas['Bed']) => void;
}

/** One ward's free beds, then the beds that "Bed ready" would free. */
export function WardBeds({ wardName, beds, value, onChange }: WardBedsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const freeBeds = beds.filter((bed) => bed.status === 'free');
  const cleaningBeds = beds.filter((bed) => bed.status === 'cleaning');
  return (
    <Column gap="xs" style={styles.container}>
      <Section title={t('admissions.bedPicker.freeBeds', { ward: wardName })}>
        {freeBeds.length === 0 ? (
          <AppText color="textSecondary">{t('admissions.bedPicker.noFreeBeds')}</AppText>
        ) : (
          <View style={styles.grid}>
            {freeBeds.map((bed) => (
              <FreeBed
                key={bed.id}
                label={bed.label}
                isSelected={bed.id === value}
                onPress={() => onChange(bed)}
              />
            ))}
          </View>
        )}
      </Section>
      {cleaningBeds.map((bed) => (
        <CleaningBed key={bed.id} bed={bed} onReady={onChange} />
      ))}
    </Column>
  );
}

interface FreeBedProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function FreeBed({ label, isSelected, onPress }: FreeBedProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.bed, isSelected && styles.selectedBed]}
      >
        <Icon icon={BedIcon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

interface CleaningBedProps {
  bed: Schemas['Bed'];
  onReady: (bed: Schemas['Bed']) => void;
}

function CleaningBed({ bed, onReady }: CleaningBedProps) {
  const { t } = useTranslation();
  const markBedFree = useMarkBedFree(bed.id);
  return (
    <>
      <ListRow
        icon={Sparkles}
        tone="warning"
        title={bed.label}
        subtitle={t('admissions.bedPicker.cleaning')}
        trailing={
          <Button
            label={t('admissions.bedPicker.bedReady')}
            isBusy={markBedFree.isPending || markBedFree.isSuccess}
            onPress={() => markBedFree.mutate(undefined, { onSuccess: onReady })}
          />
        }
      />
      {markBedFree.isError && (
        <AppText role="alert" variant="caption" color="danger">
          {getErrorMessage(markBedFree.error)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '33.33%', maxWidth: '100%', padding: spacing.xs },
  bed: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  selectedBed: { backgroundColor: colors.primary },
}));
