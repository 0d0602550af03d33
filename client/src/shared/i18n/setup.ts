// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatCurrency } from '@/shared/formatting/currency';
import { formatDateTime, formatDuration, formatTime } from '@/shared/formatting/time';

import { DEFAULT_LANGUAGE } from './languages';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// Formats for the parameters of API errors, used as `{{total_amount, rupees}}`.
i18next.services.formatter?.add('rupees', formatCurrency);
i18next.services.formatter?.add('timestamp', formatDateTime);
i18next.services.formatter?.add('time', formatTime);
i18next.services.formatter?.add('duration', (seconds) => formatDuration(Math.ceil(seconds / 60)));
