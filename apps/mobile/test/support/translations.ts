import { CATALOGUE_LOADERS } from '../../src/shared/i18n/catalogues';
import type { LanguageCode } from '../../src/shared/i18n/languages';

function flattenSection(section: object, keyPrefix: string): [string, string][] {
  return Object.entries(section).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenSection(value, `${keyPrefix}${name}.`),
  );
}

/** The texts of a catalogue by dotted key. */
export function readCatalogue(language: LanguageCode): Record<string, string> {
  return Object.fromEntries(flattenSection(CATALOGUE_LOADERS[language](), ''));
}

/** Unlike i18next, the translator throws for a missing key, so no assertion can match a raw key. */
export function createTranslator(language: LanguageCode) {
  const texts = readCatalogue(language);
  return (key: string, values: Record<string, string | number> = {}): string => {
    const text = texts[key];
    if (text === undefined) throw new Error(`language=${language} has no key=${key}`);
    return text.replace(/{{(\w+)}}/g, (_placeholder, name) => String(values[name]));
  };
}

export const t = createTranslator('en');
