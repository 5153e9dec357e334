import { createInstance, type i18n, type ParseKeys } from 'i18next';
import { CATALOGUE_LOADERS, type Catalogue } from './catalogues';
import { LANGUAGES, type LanguageCode } from './languages';
import { loadScriptFonts } from './scripts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export type TranslationKey = ParseKeys;

const ARABIC_LETTER = /[\u0600-\u06ff]/;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function createI18n(): i18n {
  const instance = createInstance();
  // Without an isolate, a right-to-left sentence reorders the digit groups of an interpolated value.
  const isolateValue = (value: string): string =>
    instance.dir() === 'rtl' && !ARABIC_LETTER.test(value)
      ? `${LEFT_TO_RIGHT_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`
      : value;
  void instance.init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    interpolation: { escape: isolateValue },
  });
  return instance;
}

/** Loads the catalogue and fonts of `languageCode` only, plus the Latin fonts that English values use. */
export async function activateLanguage(instance: i18n, languageCode: LanguageCode): Promise<void> {
  // A font that fails to load leaves the system font in use, which must not block the app.
  await Promise.allSettled([loadScriptFonts('latin'), loadScriptFonts(LANGUAGES[languageCode].script)]);
  instance.addResourceBundle(languageCode, 'translation', CATALOGUE_LOADERS[languageCode]());
  await instance.changeLanguage(languageCode);
}
