import { readCatalogue } from '../../../test/support/translations';
import { LANGUAGE_CODES } from './languages';

const PLACEHOLDER = /{{\w+}}/g;
const PERMITTED_NAMES = ['Mohar', 'OTP', 'TOTP', 'QR', 'eKYC', 'SMS', 'PIN', 'PDF', 'ID', 'Face'];

function mapTexts(language, mapText) {
  return Object.fromEntries(
    Object.entries(readCatalogue(language)).map(([key, text]) => [key, mapText(text)]),
  );
}

function findLatinWords(text) {
  const words = text.replace(PLACEHOLDER, '').match(/[A-Za-z]+/g) ?? [];
  return words.filter((word) => !PERMITTED_NAMES.includes(word));
}

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('the catalogue of %s', (language) => {
  const findKeys = (isDefective) =>
    Object.entries(readCatalogue(language)).filter(([, text]) => isDefective(text));

  test('has the keys and placeholders of the English one', () => {
    const listPlaceholders = (text) => (text.match(PLACEHOLDER) ?? []).sort();

    expect(mapTexts(language, listPlaceholders)).toEqual(mapTexts('en', listPlaceholders));
  });

  test('has no empty text', () => {
    expect(findKeys((text) => text.trim() === '')).toEqual([]);
  });

  test('has no Latin word but the permitted names', () => {
    expect(findKeys((text) => findLatinWords(text).length > 0)).toEqual([]);
  });
});
