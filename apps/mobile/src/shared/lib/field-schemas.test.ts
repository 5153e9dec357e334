import fc from 'fast-check';
import { FIELD_SCHEMAS } from './field-schemas';
import { INPUT_FORMATS, parseInput } from './input-formats';

const RUN_PARAMETERS = { seed: 28, numRuns: 300 };

/** Takes `text` through a field as a form does: first its format, then its schema. */
function submitText(fieldName, text) {
  return FIELD_SCHEMAS[fieldName].parse(parseInput(text, INPUT_FORMATS[fieldName]).value);
}

test.each([
  ['contact', '+91 98765 43210', '9876543210'],
  ['contact', '091-98765-43210', '9876543210'],
  ['contact', '+91 (0) 98765 43210', '9876543210'],
  ['contact', '91987 65432', '9198765432'],
  ['contact', 'meera-n@mail.example.org', 'meera-n@mail.example.org'],
  ['anyIdentifier', '1234 1234 5123 4520 1903 1510 4530', '1234123451234520190315104530'],
  ['requestNumber', 'k0yd-1mbq-8ayd-ambq', 'KOYDIMBQBAYDAMBQ'],
])('field %s submits %j as %j', (fieldName, text, expectedValue) => {
  expect(submitText(fieldName, text)).toBe(expectedValue);
});

test.each([
  ['identityNumber', '', 'required'],
  ['identityNumber', '23412341', 'identityNumberLength'],
  ['identityNumber', '234123412345', 'invalidNumber'],
  ['virtualId', '234123412346', 'virtualIdLength'],
  ['identityNumberOrVirtualId', '1234123451234520190315104530', 'numberOrVirtualIdLength'],
  ['anyIdentifier', '12341234512345', 'anyIdentifierLength'],
  ['requiredText', '   ', 'required'],
  ['contact', '5876543210', 'invalidContact'],
  ['contact', '+14155550123', 'invalidContact'],
  ['contact', 'meera@example', 'invalidContact'],
  ['pinCode', '060001', 'invalidPinCode'],
  ['shareCode', 'k7Q', 'invalidShareCode'],
  ['captchaAnswer', '24681', 'invalidCaptcha'],
  ['requestNumber', 'KIYDAMBQGAYDAMB9', 'invalidRequestNumber'],
])('field %s refuses %j with %s', (fieldName, value, expectedKey) => {
  expect(FIELD_SCHEMAS[fieldName].safeParse(value).error.issues[0].message).toBe(expectedKey);
});

test('any mobile number gives its ten digits, whatever its prefix and separator', () => {
  const mobiles = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }).map(String);
  const prefixes = fc.constantFrom('', '0', '91', '+91', '0091');
  const separators = fc.constantFrom('', ' ', '-', '\u00a0');

  fc.assert(
    fc.property(mobiles, prefixes, separators, (mobile, prefix, separator) => {
      expect(submitText('contact', [prefix, mobile.slice(0, 5), mobile.slice(5)].join(separator))).toBe(
        mobile,
      );
    }),
    RUN_PARAMETERS,
  );
});

test('an enrolment ID gives the same value in slip order and in stored order', () => {
  const times = fc.date({ min: new Date('2010-01-01'), max: new Date('2099-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(times, (time) => {
      const [year, month, day, hour, minute, second] = time.toISOString().split(/\D/);
      const enrolmentId = `12341234554321${year}${month}${day}${hour}${minute}${second}`;
      const slipText = `1234/12345/54321 ${day}/${month}/${year} ${hour}:${minute}:${second}`;
      expect(submitText('anyIdentifier', slipText)).toBe(enrolmentId);
      expect(submitText('anyIdentifier', enrolmentId)).toBe(enrolmentId);
    }),
    RUN_PARAMETERS,
  );
});
