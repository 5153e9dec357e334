import { base64 } from '@scure/base';
import {
  buildSecureQrData,
  buildSecureQrPayload,
  encodeSecureQrPayload,
  getCardSignerJwk,
  TEST_JPEG_2000,
  TEST_QR_JWK,
} from '../../../../test/qr-fixtures';
import { convertJpeg2000ToPng } from './jpeg2000-to-png';
import { verifyIdentityQr } from './verify-identity-qr';

const EXPECTED_FIELDS = {
  source: 'printedCard',
  name: 'Kiran Rao',
  dob: '1975-11-09',
  gender: 'M',
  address:
    'S/O: Mohan Rao, 27, Ashoka Road, Near Clock Tower, Devaraja Mohalla, Lashkar, Mysuru GPO, Mysuru Taluk, Mysuru, Karnataka, 570001',
  maskedNumber: 'XXXXXXXX7306',
  photo: `data:image/png;base64,${base64.encode(convertJpeg2000ToPng(TEST_JPEG_2000))}`,
};

const verifyCard = (qrPayload) => verifyIdentityQr(qrPayload, [getCardSignerJwk()], new Date());
const readCard = (options) => verifyCard(buildSecureQrPayload(options)).identityFields;

test.each([null, 'V2', 'V3', 'V4', 'V5'])('reads every field of version %s', (version) => {
  expect(readCard({ version })).toEqual(EXPECTED_FIELDS);
});

test('reads a zlib-compressed card', () => {
  const payload = encodeSecureQrPayload(buildSecureQrData(), 'zlib');

  expect(verifyCard(payload).identityFields).toEqual(EXPECTED_FIELDS);
});

test('ignores trailing hashes, even if they contain the end marker of the photo', () => {
  const hashes = new Uint8Array(64).fill(0x5a);
  hashes.set([0xff, 0xd9], 62);

  expect(readCard({ hashes })).toEqual(EXPECTED_FIELDS);
});

test('reads a year-only birth date', () => {
  expect(readCard({ fields: { birthDate: '1954' } }).dob).toBe('1954');
});

test('decodes text as ISO-8859-1', () => {
  expect(readCard({ fields: { name: 'José Conceição' } }).name).toBe('José Conceição');
});

test('omits empty and repeated address parts', () => {
  const fields = {
    careOf: '',
    landmark: ' ',
    location: '',
    town: 'Mysuru',
    postOffice: 'Mysuru',
    subDistrict: '',
  };

  expect(readCard({ fields }).address).toBe('27, Ashoka Road, Mysuru, Karnataka, 570001');
});

test.each([
  ['absent', new Uint8Array()],
  ['truncated', TEST_JPEG_2000.slice(0, 60)],
])('keeps the text fields when the signed photo is %s', (_description, photo) => {
  expect(readCard({ photo })).toEqual({ ...EXPECTED_FIELDS, photo: undefined });
});

test('is unverifiable when the operator has added no card signer', () => {
  expect(verifyIdentityQr(buildSecureQrPayload(), [TEST_QR_JWK], new Date())).toEqual({
    status: 'unverifiable',
  });
});

test('is unsupported when the data is too short to hold a signature', () => {
  const payload = encodeSecureQrPayload(buildSecureQrData().slice(0, 256));

  expect(verifyCard(payload)).toEqual({ status: 'unsupportedFormat' });
});
