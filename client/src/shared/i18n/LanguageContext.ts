import { createContext } from 'react';

import { useRequiredContext } from '@/shared/useRequiredContext';

import type { Language } from './languages';

interface LanguageSetting {
  language: Language;
  saveLanguage: (language: Language) => void;
}

export const LanguageContext = createContext<LanguageSetting | null>(null);

export function useLanguage(): LanguageSetting {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
