import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { readCatalogue } from '../../../test/support/translations';
import { LANGUAGE_CODES, LANGUAGES } from './languages';
import { SCRIPTS } from './scripts';

// fontkit needs encodings that Expo's TextDecoder lacks, from the moment it loads.
Object.assign(globalThis, { TextDecoder });
const { create: parseFont } = jest.requireActual('fontkit');

const FONT_NAMES = {
  latin: 'Inter',
  arabic: 'Noto Naskh Arabic',
};
const WEIGHT_NAMES = { regular: '400Regular', medium: '500Medium', semibold: '600SemiBold', bold: '700Bold' };
// What the code adds to translated text: masks, separators, dates, times, and interpolated English values.
const ADDED_CHARACTERS = '•·\u00a0 0123456789 ,./#:@_+- ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Jest replaces an imported asset with a number, so the file is found by its package's naming scheme. */
function readFont(script, weight) {
  const fontName = FONT_NAMES[script] ?? `Noto Sans ${script[0].toUpperCase()}${script.slice(1)}`;
  const packageName = `@expo-google-fonts/${fontName.toLowerCase().replaceAll(' ', '-')}`;
  const fileName = `${fontName.replaceAll(' ', '')}_${WEIGHT_NAMES[weight]}.ttf`;
  return parseFont(readFileSync(require.resolve(`${packageName}/${WEIGHT_NAMES[weight]}/${fileName}`)));
}

test.each(LANGUAGE_CODES)(
  'every font of %s covers its catalogue and the characters that the code adds',
  (language) => {
    const { script, nativeName } = LANGUAGES[language];
    const text = [...Object.values(readCatalogue(language)), nativeName, ADDED_CHARACTERS].join('');
    // Joiners and direction controls are never drawn.
    const characters = [...new Set(text.replace(/\{\{\w+\}\}|\p{Cf}/gu, ''))];

    const missingCharacters = Object.keys(SCRIPTS[script].fonts).flatMap((weight) => {
      const font = readFont(script, weight);
      return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
    });

    expect(missingCharacters).toEqual([]);
  },
);
