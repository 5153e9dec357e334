import type { LanguageCode } from './languages';
import type englishCatalogue from './locales/en.json';

export type Catalogue = typeof englishCatalogue;

export const CATALOGUE_LOADERS: Record<LanguageCode, () => Catalogue> = {
  en: () => require('./locales/en.json'),
  hi: () => require('./locales/hi.json'),
  as: () => require('./locales/as.json'),
  bn: () => require('./locales/bn.json'),
  gu: () => require('./locales/gu.json'),
  kn: () => require('./locales/kn.json'),
  ml: () => require('./locales/ml.json'),
  mr: () => require('./locales/mr.json'),
  or: () => require('./locales/or.json'),
  pa: () => require('./locales/pa.json'),
  ta: () => require('./locales/ta.json'),
  te: () => require('./locales/te.json'),
  ur: () => require('./locales/ur.json'),
};
