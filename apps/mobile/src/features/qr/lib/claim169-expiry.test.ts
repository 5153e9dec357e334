import { buildClaim169Payload } from '../../../../test/qr-fixtures';
import { getQrExpiry } from './claim169-expiry';

test('returns the expiry of a code, also when it has passed', () => {
  const expiresAt = new Date('2020-02-03T04:05:06Z');

  expect(getQrExpiry(buildClaim169Payload({ expiresAt }))).toEqual(expiresAt);
});

test('returns undefined for a code without an expiry', () => {
  expect(getQrExpiry(buildClaim169Payload({ claimOverrides: { 4: undefined } }))).toBeUndefined();
});

test('returns undefined for a malformed payload', () => {
  expect(getQrExpiry('not a code')).toBeUndefined();
});
