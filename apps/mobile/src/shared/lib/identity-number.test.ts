import fc from 'fast-check';
import { appendCheckDigit } from '../../../test/fake-api/records';
import { isValidEnrolmentId, isValidIdentityNumber, isValidVirtualId } from './identity-number';

const RUN_PARAMETERS = { seed: 12, numRuns: 300 };
const numberPrefixes = fc.integer({ min: 20_000_000_000, max: 99_999_999_999 }).map(String);

test.each(['234123412346', '499118665246', '999941057058'])('%s is valid', (identityNumber) => {
  expect(isValidIdentityNumber(identityNumber)).toBe(true);
});

test.each([
  ['a wrong check digit', '234123412345'],
  ['first digit 1 with a correct check digit', '123456789010'],
  ['11 digits', '23412341234'],
  ['13 digits', '2341234123460'],
  ['spaces', '2341 2341 2346'],
  ['a trailing line break', '234123412346\n'],
  ['Devanagari digits', '२३४१२३४१२३४६'],
  ['no digits', ''],
])('a number with %s is invalid', (_defect, identityNumber) => {
  expect(isValidIdentityNumber(identityNumber)).toBe(false);
});

test('exactly one check digit completes any prefix', () => {
  fc.assert(
    fc.property(numberPrefixes, (prefix) => {
      expect([...'0123456789'].filter((digit) => isValidIdentityNumber(prefix + digit))).toHaveLength(1);
    }),
    RUN_PARAMETERS,
  );
});

test('any one mistyped digit is detected', () => {
  fc.assert(
    fc.property(numberPrefixes, fc.nat(11), fc.integer({ min: 1, max: 9 }), (prefix, index, offset) => {
      const digits = [...appendCheckDigit(prefix)];
      digits[index] = (Number(digits[index]) + offset) % 10;
      expect(isValidIdentityNumber(digits.join(''))).toBe(false);
    }),
    RUN_PARAMETERS,
  );
});

test('any swap of two adjacent digits is detected', () => {
  fc.assert(
    fc.property(numberPrefixes, fc.nat(10), (prefix, index) => {
      const digits = [...appendCheckDigit(prefix)];
      fc.pre(digits[index] !== digits[index + 1]);
      digits.splice(index, 2, digits[index + 1], digits[index]);
      expect(isValidIdentityNumber(digits.join(''))).toBe(false);
    }),
    RUN_PARAMETERS,
  );
});

test('a virtual ID has 16 digits and a checksum', () => {
  const candidates = [...'0123456789'].map((digit) => `912345678901234${digit}`);

  expect(candidates.filter(isValidVirtualId)).toHaveLength(1);
  expect(isValidVirtualId('234123412346')).toBe(false);
});

test('an enrolment ID has 28 digits', () => {
  expect([27, 28, 29].filter((length) => isValidEnrolmentId('1'.repeat(length)))).toEqual([28]);
});
