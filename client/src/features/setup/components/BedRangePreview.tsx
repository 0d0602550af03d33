import { useTranslation } from 'react-i18next';

import { AppText, BedTag, Row, Section } from '@/components/ui';

const MAX_TAG_COUNT = 8;

/** Shows the first labels and the last one. */
export function BedRangePreview({ labels }: { labels: string[] }) {
  const { t } = useTranslation();
  const lastLabel = labels[labels.length - 1];
  const firstLabels = labels.slice(0, Math.min(labels.length, MAX_TAG_COUNT) - 1);
  return (
    <Section title={t('setup.beds.preview')}>
      {lastLabel === undefined ? (
        <AppText color="textSecondary">{t('setup.beds.previewHint')}</AppText>
      ) : (
        <Row wrap>
          {firstLabels.map((label) => (
            <BedTag key={label} label={label} />
          ))}
          {labels.length > MAX_TAG_COUNT && <AppText color="textSecondary">…</AppText>}
          <BedTag label={lastLabel} />
        </Row>
      )}
    </Section>
  );
}
