import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import {
  buildClaim169Payload,
  buildCoseSign1,
  buildSecureQrData,
  buildSecureQrPayload,
  createQrSigningKey,
  encodeClaim169Payload,
  encodeSecureQrPayload,
  getCardSignerJwk,
  modifyClaim169Field,
  replaceText,
  TEST_QR_JWK,
  TEST_QR_RESIDENT,
} from '../../../../test/qr-fixtures';
import { verifyIdentityQr } from './verify-identity-qr';

const NOW = new Date('2026-06-01T10:00:00Z');
const TRUSTED_KEYS = [TEST_QR_JWK, getCardSignerJwk()];
const UNKNOWN_KEY = createQrSigningKey('unknown-key');
const VALID_PAYLOAD = buildClaim169Payload({ issuedAt: NOW });

const verifyNow = (qrPayload, trustedKeys = TRUSTED_KEYS) => verifyIdentityQr(qrPayload, trustedKeys, NOW);

describe('status', () => {
  test('is valid, with the fields, when a trusted key verifies the code', () => {
    expect(verifyNow(VALID_PAYLOAD)).toMatchObject({
      status: 'valid',
      identityFields: { name: 'Meera Nair' },
    });
  });

  test('is tampered when the kid is trusted and a field was modified', () => {
    const payload = modifyClaim169Field(VALID_PAYLOAD, 'Meera', 'Veera');

    expect(verifyNow(payload)).toEqual({ status: 'tampered' });
  });

  test('is expired when the code verifies and its validity period has ended', () => {
    const payload = buildClaim169Payload({ issuedAt: new Date('2025-01-01T00:00:00Z') });

    expect(verifyNow(payload)).toEqual({ status: 'expired' });
  });

  test('is unverifiable when the kid is unknown', () => {
    expect(verifyNow(buildClaim169Payload({ signingKey: UNKNOWN_KEY }))).toEqual({ status: 'unverifiable' });
  });

  test('is unverifiable when there is no kid and no trusted key verifies the code', () => {
    const payload = buildClaim169Payload({ signingKey: UNKNOWN_KEY, headerOverrides: { 4: undefined } });

    expect(verifyNow(payload)).toEqual({ status: 'unverifiable' });
  });

  test('is unverifiable for a modified printed card, which has no kid', () => {
    const payload = encodeSecureQrPayload(replaceText(buildSecureQrData(), 'Kiran', 'Karan'));

    expect(verifyNow(payload)).toEqual({ status: 'unverifiable' });
  });

  test.each([
    '<?xml version="1.0" encoding="UTF-8"?>\n<PrintLetterBarcodeData uid="999900001111" name="Kiran Rao"/>',
    '<PrintLetterBarcodeData uid="999900001111" name="Kiran Rao"/>',
    '<QPDB u="xxxxxxxx1111" n="Kiran Rao"/>',
  ])('is unverifiable for the unsigned XML code %j', (payload) => {
    expect(verifyNow(payload)).toEqual({ status: 'unverifiable' });
  });

  test.each([
    ['empty text', ''],
    ['a web address', 'https://example.com/'],
    ['a product barcode', '8901234567890'],
    ['zero', '0'],
    ['unrelated XML', '<?xml version="1.0"?><invoice total="10"/>'],
    ['Base45 that is not compressed', 'HELLO WORLD'],
    ['CBOR that is not a COSE_Sign1', encodeClaim169Payload(hexToBytes('83010203'))],
    ['deeply nested CBOR', encodeClaim169Payload(new Uint8Array(60_000).fill(0x81))],
    ['a compressed integer that is not a card', encodeSecureQrPayload(new Uint8Array(400).fill(0x41))],
    ['a code with a non-Base45 character in place of a zero', VALID_PAYLOAD.replace('0', '०')],
  ])('is unsupportedFormat for %s', (_description, payload) => {
    expect(verifyNow(payload)).toEqual({ status: 'unsupportedFormat' });
  });
});

describe('key rotation', () => {
  const rotatedKey = createQrSigningKey('rotated-key');
  const newPayload = buildClaim169Payload({ signingKey: rotatedKey, issuedAt: NOW });

  test('scenario 10: a code under the retired key stays valid', () => {
    expect(verifyNow(VALID_PAYLOAD, [rotatedKey.jwk, TEST_QR_JWK]).status).toBe('valid');
  });

  test('scenario 10: a code under a key that is not yet cached is unverifiable, not tampered', () => {
    expect(verifyNow(newPayload, [TEST_QR_JWK])).toEqual({ status: 'unverifiable' });
  });

  test('scenario 10: a code under the new key is valid once that key is cached', () => {
    expect(verifyNow(newPayload, [TEST_QR_JWK, rotatedKey.jwk]).status).toBe('valid');
  });
});

describe('foreign and damaged codes', () => {
  test('scenario 11: a payment code is unsupported and has no fields', () => {
    expect(verifyNow('upi://pay?pa=shop@bank&pn=Tea%20Stall&am=20.00')).toEqual({
      status: 'unsupportedFormat',
    });
  });

  test.each([
    ['Claim 169 code', VALID_PAYLOAD],
    ['printed card', buildSecureQrPayload()],
  ])('scenario 11: a cut-off %s is unsupported and has no fields', (_format, payload) => {
    expect(verifyNow(payload.slice(0, 600))).toEqual({ status: 'unsupportedFormat' });
  });

  test('scenario 11: a future version is unverifiable and has no fields, even from a trusted signer', () => {
    expect(verifyNow(buildSecureQrPayload({ version: 'V6' }))).toEqual({ status: 'unverifiable' });
  });
});

describe('malformed trusted keys', () => {
  const { kid } = TEST_QR_JWK;
  const malformedKeys = [
    { kty: 'OKP', crv: 'Ed25519', kid },
    { kty: 'OKP', crv: 'Ed25519', kid, x: 'not base64!' },
    { kty: 'OKP', crv: 'Ed25519', kid, x: 'AAAA' },
    { kty: 'EC', crv: 'P-256', kid, x: TEST_QR_JWK.x },
    { kty: 'RSA', kid },
    { kty: 'RSA', kid, n: 'not base64!', e: 'AQAB' },
    { kty: 'RSA', kid, n: 'AA', e: 'AQAB' },
  ];

  test.each([
    ['Claim 169 code', VALID_PAYLOAD],
    ['printed card', buildSecureQrPayload()],
  ])('do not prevent another key from verifying a %s', (_format, payload) => {
    expect(verifyNow(payload, [...malformedKeys, ...TRUSTED_KEYS]).status).toBe('valid');
  });

  test('do not make a genuine code tampered', () => {
    expect(verifyNow(VALID_PAYLOAD, malformedKeys)).toEqual({ status: 'unverifiable' });
  });
});

describe('limits', () => {
  // Leading zeros lengthen a printed card's payload without changing its value.
  test('a payload of 8,000 characters is read', () => {
    expect(verifyNow(buildSecureQrPayload().padStart(8000, '0')).status).toBe('valid');
  });

  test('a payload of 8,001 characters is rejected', () => {
    expect(verifyNow(buildSecureQrPayload().padStart(8001, '0'))).toEqual({ status: 'unsupportedFormat' });
  });

  test('a signed Claim 169 code that inflates past 64 KB is rejected', () => {
    const payload = buildClaim169Payload({ resident: { ...TEST_QR_RESIDENT, address: 'A'.repeat(65_536) } });

    expect(payload.length).toBeLessThan(8000);
    expect(verifyNow(payload)).toEqual({ status: 'unsupportedFormat' });
  });

  test('a signed printed card that inflates past 64 KB is rejected', () => {
    const payload = buildSecureQrPayload({ fields: { street: 'A'.repeat(65_536) } });

    expect(payload.length).toBeLessThan(8000);
    expect(verifyNow(payload)).toEqual({ status: 'unsupportedFormat' });
  });

  test('bytes after the COSE_Sign1 are rejected', () => {
    const payload = encodeClaim169Payload(concatBytes(buildCoseSign1(), Uint8Array.of(0)));

    expect(verifyNow(payload)).toEqual({ status: 'unsupportedFormat' });
  });
});
