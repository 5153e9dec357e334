import { CATALOGUE_LOADERS } from '../../src/shared/i18n/catalogues';
import type { TranslationKey } from '../../src/shared/i18n/i18n';
import type { LanguageCode } from '../../src/shared/i18n/languages';

export type Placeholders = Record<string, string | number>;

/** The invisible marks and isolates that the app adds to text in a right-to-left language. */
export const DIRECTION_MARKS = '[\\u200e\\u200f\\u2066-\\u2069]*';

function flattenCatalogue(section: object, keyPrefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenCatalogue(value, `${keyPrefix}${name}.`),
  );
}

/** Returns every text of `language` by its dotted key. */
export function getTranslations(language: LanguageCode) {
  return Object.fromEntries(flattenCatalogue(CATALOGUE_LOADERS[language]()));
}

function escapeText(text: string) {
  return text
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\s+/g, '\\s+')
    .replace(/[\u00ad\u200b]/g, '$&?');
}

/** Matches the whole of `template`. A placeholder without a value matches anything. */
export function buildTextPattern(template: string, placeholders: Placeholders = {}) {
  const source = escapeText(template).replace(/{{(\w+)}}/g, (_, name) =>
    name in placeholders ? DIRECTION_MARKS + escapeText(String(placeholders[name])) + DIRECTION_MARKS : '.+',
  );
  return new RegExp(`^${DIRECTION_MARKS}${source}$`);
}

export function buildTranslationPattern(language: LanguageCode, key: TranslationKey, values?: Placeholders) {
  const template = getTranslations(language)[key];
  if (!template) throw new Error(`catalogue of language=${language} has no key=${key}`);
  return buildTextPattern(template, values);
}
