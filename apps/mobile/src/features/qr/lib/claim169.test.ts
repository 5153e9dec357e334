import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import {
  buildClaim169Payload,
  buildCoseSign1,
  buildQrCodes,
  createQrSigningKey,
  encodeClaim169Payload,
  modifyClaim169Field,
  TEST_JPEG_BASE64,
  TEST_QR_JWK,
  TEST_QR_KEY,
  TEST_QR_RESIDENT,
  toCborMap,
} from '../../../../test/qr-fixtures';
import { verifyIdentityQr } from './verify-identity-qr';

const issuedAt = new Date('2026-06-01T10:00:00Z');
const expiresAt = new Date('2027-06-01T10:00:00Z');
const photo = `data:image/jpeg;base64,${TEST_JPEG_BASE64}`;

const verifyAt = (qrPayload, currentTime = issuedAt) =>
  verifyIdentityQr(qrPayload, [TEST_QR_JWK], currentTime);
const verifyCode = (options, currentTime = issuedAt) =>
  verifyAt(buildClaim169Payload({ issuedAt, ...options }), currentTime);
const addSeconds = (date, seconds) => new Date(date.getTime() + seconds * 1000);

describe('fields', () => {
  const qrCodes = buildQrCodes(TEST_QR_RESIDENT, { issuedAt });

  test('the full preset discloses every field', () => {
    expect(verifyAt(qrCodes.full).identityFields).toEqual({
      source: 'claim169',
      name: 'Meera Nair',
      dob: '1988-03-21',
      gender: 'F',
      address: '14 Temple Road, Fort Kochi, Ernakulam, Kerala, 682001',
      maskedNumber: 'XXXXXXXX4821',
      photo,
      issuedAt,
    });
  });

  test('the nameAndPhoto preset discloses the name, masked number and photo', () => {
    expect(verifyAt(qrCodes.nameAndPhoto).identityFields).toEqual({
      source: 'claim169',
      name: 'Meera Nair',
      maskedNumber: 'XXXXXXXX4821',
      photo,
      issuedAt,
    });
  });

  test('the ageOver18 preset discloses the age flag and photo', () => {
    expect(verifyAt(qrCodes.ageOver18).identityFields).toEqual({
      source: 'claim169',
      isOver18: true,
      photo,
      issuedAt,
    });
  });

  test.each([{ dob: '1954' }, { gender: 'M' }, { gender: 'T' }, { name: 'മീര നായർ' }])(
    '%j is read unchanged',
    (fields) => {
      const { identityFields } = verifyCode({ resident: { ...TEST_QR_RESIDENT, ...fields } });

      expect(identityFields).toMatchObject(fields);
    },
  );

  test('an unknown label is ignored', () => {
    const { identityFields } = verifyCode({ claimOverrides: { 169: toCborMap({ 4: 'Meera', 99: [1, 2] }) } });

    expect(identityFields).toEqual({ source: 'claim169', name: 'Meera', issuedAt });
  });

  test('a face that is not a JPEG is omitted', () => {
    const webpFace = toCborMap({ 0: Uint8Array.of(1), 1: 0, 2: 4 });

    const { identityFields } = verifyCode({
      claimOverrides: { 169: toCborMap({ 4: 'Meera', 62: [webpFace] }) },
    });

    expect(identityFields).toEqual({ source: 'claim169', name: 'Meera', issuedAt });
  });

  test('a signed token without claim 169 is unsupported', () => {
    expect(verifyCode({ claimOverrides: { 169: undefined } })).toEqual({ status: 'unsupportedFormat' });
  });
});

describe('signature', () => {
  test('a code without a kid is valid under any trusted key', () => {
    expect(verifyCode({ headerOverrides: { 4: undefined } }).status).toBe('valid');
  });

  test('another signer that claims a trusted kid is tampered', () => {
    const signingKey = { ...TEST_QR_KEY, secretKey: createQrSigningKey('other-key').secretKey };

    expect(verifyCode({ signingKey })).toEqual({ status: 'tampered' });
  });

  test('an algorithm other than EdDSA under a trusted kid is tampered', () => {
    expect(verifyCode({ headerOverrides: { 1: -7 } })).toEqual({ status: 'tampered' });
  });

  test('a modification that makes the claims undecodable is tampered', () => {
    // The prefix "j" is the CBOR header of a 10-byte string; "k" declares 11 bytes.
    const payload = modifyClaim169Field(buildClaim169Payload({ issuedAt }), 'jMeera', 'kMeera');

    expect(verifyAt(payload)).toEqual({ status: 'tampered' });
  });

  test('a modified code stays tampered after its expiry', () => {
    const payload = modifyClaim169Field(buildClaim169Payload({ issuedAt }), '1988', '1978');

    expect(verifyAt(payload, addSeconds(expiresAt, 1))).toEqual({ status: 'tampered' });
  });

  test.each([
    ['without a tag', buildCoseSign1({ issuedAt }).subarray(1)],
    ['inside a CWT tag', concatBytes(hexToBytes('d83d'), buildCoseSign1({ issuedAt }))],
  ])('a COSE_Sign1 %s is valid', (_description, coseSign1) => {
    expect(verifyAt(encodeClaim169Payload(coseSign1)).status).toBe('valid');
  });
});

describe('validity period', () => {
  test('a code is valid one second before its expiry', () => {
    expect(verifyCode({ expiresAt }, addSeconds(expiresAt, -1)).status).toBe('valid');
  });

  test('a code is expired at its expiry', () => {
    expect(verifyCode({ expiresAt }, expiresAt)).toEqual({ status: 'expired' });
  });

  test('a fresh code is valid on a phone whose clock is an hour behind', () => {
    expect(verifyCode({}, addSeconds(issuedAt, -3600)).status).toBe('valid');
  });

  test.each([
    [5, 'valid'],
    [11, 'expired'],
  ])('%i minutes before its not-before claim, a code is %s', (minuteCount, expectedStatus) => {
    const claimOverrides = { 5: issuedAt.getTime() / 1000 };

    expect(verifyCode({ claimOverrides }, addSeconds(issuedAt, -60 * minuteCount)).status).toBe(
      expectedStatus,
    );
  });

  test('a code without an expiry does not expire', () => {
    expect(verifyCode({ claimOverrides: { 4: undefined } }, new Date('2100-01-01')).status).toBe('valid');
  });
});
