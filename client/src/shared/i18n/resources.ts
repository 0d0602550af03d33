import type { ResourceLanguage } from 'i18next';

import { en } from './en';
import { hi } from './hi';
import type { Language } from './languages';

type TextByFeature = typeof en;
type ErrorCodeOf<Text> = Text extends { errorCodes: infer Messages } ? keyof Messages : never;
type ErrorMessages = Record<ErrorCodeOf<TextByFeature[keyof TextByFeature]>, string>;

/** Collects under `errorCodes` the API's error messages, which each feature's file declares. */
function mergeErrorCodes(
  textByFeature: TextByFeature,
): TextByFeature & { errorCodes: ErrorMessages } {
  const messageGroups = Object.values(textByFeature).map((text) =>
    'errorCodes' in text ? text.errorCodes : {},
  );
  return { ...textByFeature, errorCodes: Object.assign({}, ...messageGroups) };
}

export const resources = {
  en: { translation: mergeErrorCodes(en) },
  hi: { translation: mergeErrorCodes(hi) },
} satisfies Record<Language, ResourceLanguage>;
