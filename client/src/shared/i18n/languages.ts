/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export type Language = (typeof LANGUAGE_OPTIONS)[number]['value'];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first supported language of `languageCodes`, which are in order of preference. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE;
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGE_OPTIONS.some(({ value }) => value === languageCode);
}
