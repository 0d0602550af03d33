import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, BedTag, Card, IconButton, Row, RowText, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { formatStayLength } from '@/features/visits/services/formatStayLength';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';

import { HeaderBadges } from './HeaderBadges';

// Past this share of the window a pinned card scrolls, so that a long diagnosis leaves room for the tab.
const MAX_HEIGHT_RATIO = 0.28;

interface HeaderCardProps {
  visit: Schemas['Visit'];
  /** Set when the card stays above the tab's list and does not scroll with it. */
  isPinned?: boolean;
}

export function HeaderCard({ visit, isPinned }: HeaderCardProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return isPinned ? (
    <Card style={{ maxHeight }}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <HeaderContent visit={visit} />
      </ScrollView>
    </Card>
  ) : (
    <Card style={styles.listCard}>
      <HeaderContent visit={visit} />
    </Card>
  );
}

function HeaderContent({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const nurseCount = visit.care_team.filter(({ role }) => role === 'nurse').length;
  const openCareTeam = () => router.push(`/visits/${visit.id}/care-team`);
  return (
    <>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <Touchable onPress={openCareTeam} style={styles.summary}>
          <RowText
            title={joinDetails(visit.ward_name, formatStayLength(visit))}
            subtitle={joinDetails(
              visit.primary_doctor_name,
              nurseCount > 0 && t('chart.header.nurseCount', { count: nurseCount }),
            )}
          />
        </Touchable>
        <IconButton icon={Phone} label={t('chart.header.callCareTeam')} onPress={openCareTeam} />
      </Row>
      {!!visit.diagnosis && <AppText variant="bodyStrong">{visit.diagnosis}</AppText>}
      <HeaderBadges visit={visit} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  listCard: { marginBottom: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
});
