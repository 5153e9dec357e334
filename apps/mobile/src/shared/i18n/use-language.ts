import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language, type LanguageCode } from './languages';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return LANGUAGES[i18n.language as LanguageCode];
}
