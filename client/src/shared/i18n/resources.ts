import type { ResourceLanguage } from 'i18next';

import { en } from './en';
import { hi } from './hi';
import type { Language } from './languages';

export const resources: Record<Language, ResourceLanguage> = {
  en: { translation: en },
  hi: { translation: hi },
};
