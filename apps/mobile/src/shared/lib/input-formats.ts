import type { TextInputProps } from 'react-native';
import { formatRequestNumber, groupCharacters } from './format';

/** How one kind of field turns typed or pasted text into its stored value. */
export interface InputFormat {
  /** Removes the separators and prefixes that people type or paste. */
  normalize: (text: string) => string;
  /** Matches a whole normalized value that holds permitted characters only. */
  characterPattern: RegExp;
  characterError: 'digitsOnly' | 'lettersAndDigitsOnly' | 'symbolNotAllowed';
  /** The permitted symbols, named in the `symbolNotAllowed` message. */
  symbols?: string;
  maxLength: number;
  display?: (value: string) => string;
  keyboard: Pick<TextInputProps, 'inputMode' | 'autoCapitalize'>;
}

export type InputRejection = InputFormat['characterError'] | 'englishOnly' | 'tooLong';
export type InputResult = { value: string } | { rejection: InputRejection };

const NON_ENGLISH_CHARACTER = /[\u00c0-\u1fff\u2e80-\uffff]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/** Joins pasted lines with commas. A trailing space stays, because the user may be about to type a word. */
function joinLines(text: string): string {
  return text
    .replace(/^\s*\n\s*|\s*\n\s*$/g, '')
    .replace(/,?\s*\n\s*/g, ', ')
    .replace(/\s/g, ' ');
}

function createDigitFormat(maxLength: number): InputFormat {
  return {
    normalize: removeSeparators,
    characterPattern: /^\d*$/,
    characterError: 'digitsOnly',
    maxLength,
    keyboard: { inputMode: 'numeric' },
  };
}

function createTextFormat(maxLength: number): InputFormat {
  return {
    normalize: joinLines,
    characterPattern: /^[A-Za-z0-9 ,./#-]*$/,
    characterError: 'symbolNotAllowed',
    symbols: ', . / - #',
    maxLength,
    keyboard: { inputMode: 'text', autoCapitalize: 'words' },
  };
}

const ALPHANUMERIC = { characterPattern: /^[A-Za-z0-9]*$/, characterError: 'lettersAndDigitsOnly' } as const;

export const INPUT_FORMATS = {
  identityNumber: { ...createDigitFormat(12), display: groupCharacters },
  virtualId: { ...createDigitFormat(16), display: groupCharacters },
  anyIdentifier: {
    ...createDigitFormat(28),
    normalize: (text) => text.replace(/[\s/:,-]/g, ''),
    display: groupCharacters,
  },
  sixDigits: createDigitFormat(6),
  // A pasted message gives the code that it contains.
  otp: {
    ...createDigitFormat(6),
    normalize: (text) => /\b\d{6}\b/.exec(text)?.[0] ?? removeSeparators(text),
  },
  name: createTextFormat(100),
  shortText: createTextFormat(60),
  contact: {
    normalize: (text) => text.replace(/[\s()]/g, ''),
    characterPattern: /^[A-Za-z0-9.@_+-]*$/,
    characterError: 'symbolNotAllowed',
    symbols: '@ . _ + -',
    maxLength: 254,
    keyboard: { inputMode: 'email', autoCapitalize: 'none' },
  },
  shareCode: {
    ...ALPHANUMERIC,
    normalize: removeSeparators,
    maxLength: 4,
    keyboard: { inputMode: 'text', autoCapitalize: 'none' },
  },
  requestNumber: {
    ...ALPHANUMERIC,
    normalize: (text) => removeSeparators(text).toUpperCase(),
    maxLength: 16,
    display: formatRequestNumber,
    keyboard: { inputMode: 'text', autoCapitalize: 'characters' },
  },
} satisfies Record<string, InputFormat>;

export function parseInput(text: string, format: InputFormat): InputResult {
  const value = format.normalize(
    text.replace(INVISIBLE_CHARACTERS, '').replace(/[\u2010-\u2015\u2212]/g, '-'),
  );
  if (NON_ENGLISH_CHARACTER.test(value)) return { rejection: 'englishOnly' };
  if (!format.characterPattern.test(value)) return { rejection: format.characterError };
  if (value.length > format.maxLength) return { rejection: 'tooLong' };
  return { value };
}
