import type { Script } from './scripts';

// prettier-ignore
export const LANGUAGE_CODES = ['en', 'hi', 'as', 'bn', 'gu', 'kn', 'ml', 'mr', 'or', 'pa', 'ta', 'te', 'ur'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export interface Language {
  nativeName: string;
  script: Script;
  direction: 'ltr' | 'rtl';
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', script: 'latin', direction: 'ltr' },
  hi: { nativeName: 'हिन्दी', script: 'devanagari', direction: 'ltr' },
  as: { nativeName: 'অসমীয়া', script: 'bengali', direction: 'ltr' },
  bn: { nativeName: 'বাংলা', script: 'bengali', direction: 'ltr' },
  gu: { nativeName: 'ગુજરાતી', script: 'gujarati', direction: 'ltr' },
  kn: { nativeName: 'ಕನ್ನಡ', script: 'kannada', direction: 'ltr' },
  ml: { nativeName: 'മലയാളം', script: 'malayalam', direction: 'ltr' },
  mr: { nativeName: 'मराठी', script: 'devanagari', direction: 'ltr' },
  or: { nativeName: 'ଓଡ଼ିଆ', script: 'oriya', direction: 'ltr' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', script: 'gurmukhi', direction: 'ltr' },
  ta: { nativeName: 'தமிழ்', script: 'tamil', direction: 'ltr' },
  te: { nativeName: 'తెలుగు', script: 'telugu', direction: 'ltr' },
  ur: { nativeName: 'اردو', script: 'arabic', direction: 'rtl' },
};
