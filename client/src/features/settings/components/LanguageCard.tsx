import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SegmentedControl } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/LanguageContext';
import { LANGUAGE_OPTIONS } from '@/shared/i18n/languages';

export function LanguageCard() {
  const { t } = useTranslation();
  const { language, saveLanguage } = useLanguage();
  return (
    <Card>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        subtitle={t('settings.languageHint')}
      />
      <SegmentedControl
        role="radio"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={saveLanguage}
      />
    </Card>
  );
}
