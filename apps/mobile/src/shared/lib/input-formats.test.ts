import fc from 'fast-check';
import { INPUT_FORMATS, parseInput } from './input-formats';

const RUN_PARAMETERS = { seed: 91, numRuns: 300 };

test.each([
  ['identityNumber', '2341 2341 2346', '234123412346'],
  ['identityNumber', ' 2341-2341-2346\n', '234123412346'],
  ['identityNumber', '2341\u00a02341\u202f2346', '234123412346'],
  ['identityNumber', '2341\u20132341\u20112346', '234123412346'],
  ['identityNumber', '2341\u22122341\u00ad2346', '234123412346'],
  ['identityNumber', '\u202a2341 2341 2346\u202c', '234123412346'],
  ['anyIdentifier', '1234/12345/12345 15/03/2019 10:45:30', '1234123451234515032019104530'],
  ['sixDigits', '560 001', '560001'],
  ['otp', '135 790', '135790'],
  ['otp', '135790 is your Mohar code for number XXXX4821. Valid for 10 minutes.', '135790'],
  ['otp', 'आपका OTP 135790 है।', '135790'],
  ['name', 'K. S.\u00a0Venkatesh', 'K. S. Venkatesh'],
  ['name', 'Meera ', 'Meera '],
  ['name', 'Meera Nair\n', 'Meera Nair'],
  ['shortText', '#12/3, 4th Cross - B Block', '#12/3, 4th Cross - B Block'],
  ['shortText', '\r\nFlat 4,\r\nMG Road\r\n\r\nPune\r\n', 'Flat 4, MG Road, Pune'],
  ['contact', '(+91) 98765 43210', '+919876543210'],
  ['contact', ' meera_n+id@example.org ', 'meera_n+id@example.org'],
  ['shareCode', 'k7 Q2', 'k7Q2'],
  ['requestNumber', 'abcd-efgh-2345-67ab', 'ABCDEFGH234567AB'],
])('format %s turns %j into %j', (formatName, text, value) => {
  expect(parseInput(text, INPUT_FORMATS[formatName])).toEqual({ value });
});

test.each([
  ['identityNumber', '२३४१ २३४१ २३४६', 'englishOnly'],
  ['identityNumber', '۲۳۴۱', 'englishOnly'],
  ['identityNumber', '2341 234O', 'digitsOnly'],
  ['identityNumber', '2341 2341 2346 7', 'tooLong'],
  ['otp', '௧௩௫௭௯௦', 'englishOnly'],
  ['otp', '1357901', 'tooLong'],
  ['name', 'José', 'englishOnly'],
  ['name', 'Meera 🙂', 'englishOnly'],
  ['name', "D'Souza", 'symbolNotAllowed'],
  ['shortText', '12 காந்தி Road', 'englishOnly'],
  ['shortText', 'meera@home', 'symbolNotAllowed'],
  ['shareCode', 'k7#2', 'lettersAndDigitsOnly'],
])('format %s rejects %j with %s', (formatName, text, rejection) => {
  expect(parseInput(text, INPUT_FORMATS[formatName])).toEqual({ rejection });
});

describe.each(Object.entries(INPUT_FORMATS))('format %s', (_formatName, format) => {
  const characters = fc.oneof(
    { arbitrary: fc.constantFrom(...'0123456789 -'), weight: 12 },
    fc.constantFrom(...'aZ,./#@+:\n\u00a0\u200e'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );

  function checkAcceptedValues(checkValue) {
    fc.assert(
      fc.property(fc.string({ unit: characters }), (text) => {
        const { value } = parseInput(text, format);
        fc.pre(value !== undefined);
        checkValue(value);
      }),
      RUN_PARAMETERS,
    );
  }

  test('accepts only the permitted ASCII characters', () => {
    checkAcceptedValues((value) => expect(value).toMatch(/^[A-Za-z0-9 ,./#@_+-]*$/));
  });

  test('reads its own display back unchanged', () => {
    checkAcceptedValues((value) =>
      expect(parseInput(format.display?.(value) ?? value, format)).toEqual({ value }),
    );
  });
});
