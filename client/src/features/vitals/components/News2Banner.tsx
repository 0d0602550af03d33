import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Notice, Row } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import { joinDetails } from '@/shared/formatting/text';

import { formatMissingParameters, TONE_BY_RISK } from '../services/formatting';
import { hasRedFlag, isOfScoredAge, PARAMETER_NAMES } from '../services/scoring';
import type { News2Risk, ParameterName, Reading, ScoredVisit } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

const ICON_BY_CHANGE = { up: TrendingUp, down: TrendingDown, none: MoveRight };
const TONE_BY_ADVICE = { ...TONE_BY_RISK, low: 'success', redFlag: 'warning' } as const;

interface News2BannerProps {
  visit: ScoredVisit;
  score: number | null;
  risk: News2Risk | null;
  previousScore: number | null;
  flags: Reading['flags'];
  /** Named while there is no score. */
  missingNames: ParameterName[];
  /** The formatted time of a score that is older than the latest entry. */
  scoreTime?: string;
}

/** The score with its risk band, change and advice, or the reason why there is no score. */
export function News2Banner({
  visit,
  score,
  risk,
  previousScore,
  flags,
  missingNames,
  scoreTime,
}: News2BannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (score === null || risk === null) {
    return <UnscoredNotice visit={visit} missingNames={missingNames} />;
  }

  // A pulse of 125, or a low SpO2 taken after the last complete entry, leaves the score low.
  const advice = risk === 'low' && hasRedFlag(flags) ? 'redFlag' : risk;
  const tone = TONE_BY_ADVICE[advice];
  const change = previousScore === null ? undefined : classifyChange(previousScore, score);
  const title = joinDetails(
    t(`vitals.news2.risks.${risk}`),
    change && t(`vitals.news2.changes.${change}`, { score: previousScore }),
  );
  return (
    <Row
      accessible
      aria-live="polite"
      gap="md"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <AppText variant="title" color={tone}>
        {score}
      </AppText>
      <Column grow>
        <AppText color={tone} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone}>
          {t(`vitals.news2.advice.${advice}`)}
        </AppText>
        {!!scoreTime && (
          <AppText variant="small" color={tone}>
            {t('vitals.news2.scoreTime', { time: scoreTime })}
          </AppText>
        )}
      </Column>
      {change && <Icon icon={ICON_BY_CHANGE[change]} color={tone} />}
    </Row>
  );
}

function UnscoredNotice({ visit, missingNames }: Pick<News2BannerProps, 'visit' | 'missingNames'>) {
  const { t } = useTranslation();
  const { rules } = useVitalsSettings();

  function formatReason(): string {
    if (!isOfScoredAge(visit, rules)) {
      return t('vitals.news2.underAge', { age: rules.min_scored_age_years });
    }
    if (visit.is_news2_excluded) {
      return t('vitals.news2.excluded');
    }
    if (missingNames.length === 0 || missingNames.length === PARAMETER_NAMES.length) {
      return t('vitals.news2.needsCompleteEntry');
    }
    return formatMissingParameters(missingNames);
  }

  return <Notice tone="neutral" message={formatReason()} />;
}

function classifyChange(previousScore: number, score: number): keyof typeof ICON_BY_CHANGE {
  if (score === previousScore) {
    return 'none';
  }
  return score > previousScore ? 'up' : 'down';
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  title: { fontWeight: '700' },
});
