import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipBar, Column, Screen, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';

import { DateRangeFields } from '../components/DateRangeFields';
import { EncounterReport } from '../components/EncounterReport';
import { RevenueReport } from '../components/RevenueReport';
import { TransferReport } from '../components/TransferReport';
import {
  DATE_PRESETS,
  getPresetRange,
  type DatePreset,
  type DateRange,
} from '../services/dateRange';
import { REPORT_NAMES, type ReportName } from '../services/reports';

const REPORT_COMPONENTS = {
  encounters: EncounterReport,
  transfers: TransferReport,
  revenue: RevenueReport,
};

export function ReportsScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  const now = useServerNow();
  const [reportName, setReportName] = useState<ReportName>('encounters');
  const [selection, setSelection] = useState<DatePreset | DateRange>('lastSevenDays');
  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection, now) : selection;
  const Report = REPORT_COMPONENTS[reportName];

  return (
    <Screen title={t('reports.title')} subtitle={facility.name}>
      <Column style={styles.controls}>
        <SegmentedControl
          label={t('reports.title')}
          options={REPORT_NAMES.map((name) => ({ value: name, label: t(`reports.${name}.title`) }))}
          value={reportName}
          onChange={setReportName}
        />
      </Column>
      <ChipBar>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`reports.presets.${preset}`)}
            isSelected={selection === preset}
            onPress={() => setSelection(preset)}
          />
        ))}
        <Chip
          role="radio"
          icon={Calendar}
          label={t('reports.dates')}
          isSelected={!isPreset}
          onPress={() => setSelection(range)}
        />
      </ChipBar>
      {!isPreset && (
        <Column style={styles.controls}>
          <DateRangeFields range={range} maximumDate={now} onChange={setSelection} />
        </Column>
      )}
      {/* The key resets the scroll position and cancels an export of other dates. */}
      <Report key={`${range.from}/${range.to}`} range={range} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
