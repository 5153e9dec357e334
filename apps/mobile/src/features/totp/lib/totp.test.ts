import { base32nopad } from '@scure/base';
import fc from 'fast-check';
import { computeReferenceTotp } from '../../../../test/fake-api/reference-totp';
import { generateTotp, getTotpStep } from './totp';

const RFC_6238_SEED = base32nopad.encode(Uint8Array.from(Buffer.from('12345678901234567890')));

test.each([
  [59, '287082'],
  [1_111_111_109, '081804'],
  [1_111_111_111, '050471'],
  [1_234_567_890, '005924'],
  [2_000_000_000, '279037'],
  [20_000_000_000, '353130'],
])('at %d s, the code is the RFC 6238 value %s', (timeSeconds, expectedCode) => {
  expect(generateTotp(RFC_6238_SEED, getTotpStep(timeSeconds * 1000))).toBe(expectedCode);
});

test('the code equals the reference for any seed and time', () => {
  const totpSeeds = fc.uint8Array({ minLength: 20, maxLength: 20 }).map(base32nopad.encode);

  fc.assert(
    fc.property(totpSeeds, fc.integer({ min: 0, max: 4_000_000_000_000 }), (totpSeed, timeMs) => {
      expect(generateTotp(totpSeed, getTotpStep(timeMs))).toBe(computeReferenceTotp(totpSeed, timeMs));
    }),
    { seed: 6238 },
  );
});
