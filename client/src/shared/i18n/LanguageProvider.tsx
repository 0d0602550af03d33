import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { LanguageContext } from './LanguageContext';
import { selectLanguage, type Language } from './languages';

const STORAGE_KEY = 'wardbook.language';

/**
 * Applies the language that was chosen in the app, or else the phone's. The choice belongs to the
 * phone, so sign-out keeps it.
 */
export function LanguageProvider({ children }: PropsWithChildren) {
  const locales = useLocales();
  // Undefined until the storage has been read, and null when no language was chosen.
  const [chosenLanguage, setChosenLanguage] = useState<string | null>();
  const [language, setLanguage] = useState<Language>();

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY)
      .catch(() => null)
      .then(setChosenLanguage);
  }, []);

  useEffect(() => {
    if (chosenLanguage !== undefined) {
      const phoneLanguages = locales.map(({ languageCode }) => languageCode);
      const nextLanguage = selectLanguage([chosenLanguage, ...phoneLanguages]);
      void changeLanguage(nextLanguage).then(() => setLanguage(nextLanguage));
    }
  }, [chosenLanguage, locales]);

  const contextValue = useMemo(() => {
    function saveLanguage(nextLanguage: Language) {
      setChosenLanguage(nextLanguage);
      void AsyncStorage.setItem(STORAGE_KEY, nextLanguage);
    }
    return language && { language, saveLanguage };
  }, [language]);

  return contextValue && <LanguageContext value={contextValue}>{children}</LanguageContext>;
}
