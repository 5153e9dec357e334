import { generateKeyPairSync, type KeyObject, sign } from 'node:crypto';
import { deflateSync, gzipSync, inflateSync } from 'node:zlib';
import { decode as decodeBase45, encode as encodeBase45 } from '@digitalbazaar/base45';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad } from '@scure/base';
import { encode as encodeCbor, Tagged } from 'cborg';
import type { Jwk } from '../src/features/qr/lib/verify-identity-qr';
import type { components } from '../src/shared/api/schema.gen';

// These builders share no label or layout with the verifier, so that a mistake in either fails a test.

type Schemas = components['schemas'];
export type QrResident = Pick<
  Schemas['Profile'],
  'maskedNumber' | 'name' | 'dob' | 'gender' | 'address' | 'photo'
>;

/** A drawn 48×64 greyscale portrait. */
export const TEST_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABcQERQRDhcUEhQaGBcbIjklIh8fIkYyNSk5UkhXVVFIUE5bZoNvW2F8Yk5QcptzfIeLkpSSWG2grJ+OqoOPko3/wAALCABAADABAREA/8QAGQABAQEBAQEAAAAAAAAAAAAAAAUEAQID/8QAKBAAAgIBAwIFBQEAAAAAAAAAAQIAAxEEBTEhIhJRUmFxFEJigdGR/9oACAEBAAA/AK0RERETHduNVZKoDYR5cTzVudTkCxSnvyJtBBAIOQeCJ2Jj3O416cKpwXOP1I8SntVxKtUTx1EoxMO6VF6FcDPgPX4MkxKW01HL2kdMeESlE4QCCCMg8iT7trBJNL+H8W/s5VtZyDbYMeSygiLWgRBhRwJ6ifHUamvTrlzknhRyZOs3O5j2BUHxkziblep7irj3H8lDTayvUdB2v6TNE8XWCmprG4USDbY1thdzkmeInVYqwZTgjqDLukv+ooD/AHcN8zNuz4pRPU2f8kqIiUdpfvsTzAM//9k=';
/** A lossless 4×2 RGB codestream. Rows: red, green, red, red; red, red, blue, white. */
export const TEST_JPEG_2000 = base64.decode(
  '/0//UQAvAAAAAAAEAAAAAgAAAAAAAAAAAAAABAAAAAIAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAAQEAAH/XAAEQED/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAApAAH/k8+0IAjWk2txn3Hv34AoDmg0K3/fgCgBd0Z5f//Z',
);

export const TEST_QR_RESIDENT: QrResident = {
  maskedNumber: 'XXXXXXXX4821',
  name: 'Meera Nair',
  dob: '1988-03-21',
  gender: 'F',
  address: '14 Temple Road, Fort Kochi, Ernakulam, Kerala, 682001',
  photo: TEST_JPEG_BASE64,
};

export interface QrSigningKey {
  secretKey: Uint8Array;
  jwk: Jwk;
}

/** Derives an Ed25519 key from `kid`, so that the same `kid` always gives the same key. */
export function createQrSigningKey(kid: string): QrSigningKey {
  const secretKey = sha256(utf8ToBytes(kid));
  const x = base64urlnopad.encode(ed25519.getPublicKey(secretKey));
  return { secretKey, jwk: { kty: 'OKP', crv: 'Ed25519', alg: 'EdDSA', use: 'sig', kid, x } };
}

export const TEST_QR_KEY = createQrSigningKey('test-key');
export const TEST_QR_JWK = TEST_QR_KEY.jwk;

export interface Claim169Options {
  resident?: QrResident;
  preset?: Schemas['DisclosurePreset'];
  signingKey?: QrSigningKey;
  /** Defaults to the current time. */
  issuedAt?: Date;
  /** Defaults to one year after `issuedAt`. */
  expiresAt?: Date;
  /** Entries that replace those of the protected header. An undefined value removes its label. */
  headerOverrides?: Record<number, unknown>;
  /** Entries that replace the CWT claims. An undefined value removes its label. */
  claimOverrides?: Record<number, unknown>;
}

/** Builds an uncompressed COSE_Sign1. */
export function buildCoseSign1({
  resident = TEST_QR_RESIDENT,
  preset = 'full',
  signingKey = TEST_QR_KEY,
  issuedAt = new Date(),
  expiresAt = addYears(issuedAt, 1),
  headerOverrides,
  claimOverrides,
}: Claim169Options = {}): Uint8Array {
  const header = encodeCbor(
    toCborMap({ 1: -8, 4: utf8ToBytes(signingKey.jwk.kid ?? ''), ...headerOverrides }),
  );
  const claims = encodeCbor(
    toCborMap({
      1: 'Mohar',
      4: toEpochSeconds(expiresAt),
      6: toEpochSeconds(issuedAt),
      169: buildIdentityClaim(resident, preset),
      ...claimOverrides,
    }),
  );
  const signature = ed25519.sign(
    encodeCbor(['Signature1', header, new Uint8Array(), claims]),
    signingKey.secretKey,
  );
  return encodeCbor(new Tagged(18, [header, new Map(), claims, signature]));
}

/** Applies zlib and Base45. */
export function encodeClaim169Payload(coseSign1: Uint8Array): string {
  return encodeBase45(Uint8Array.from(deflateSync(coseSign1)));
}

export function buildClaim169Payload(options?: Claim169Options): string {
  return encodeClaim169Payload(buildCoseSign1(options));
}

/** Builds the presets as the server does: `ageOver18` is absent unless the resident is certainly 18. */
export function buildQrCodes(resident: QrResident, options: Claim169Options = {}): Schemas['QrCodes'] {
  const buildPreset = (preset: Schemas['DisclosurePreset']) =>
    buildClaim169Payload({ ...options, resident, preset });
  const latestBirthDate = new Date(isYearOnly(resident.dob) ? `${resident.dob}-12-31` : resident.dob);
  const isOver18 = addYears(latestBirthDate, 18) <= (options.issuedAt ?? new Date());
  return {
    full: buildPreset('full'),
    nameAndPhoto: buildPreset('nameAndPhoto'),
    ...(isOver18 && { ageOver18: buildPreset('ageOver18') }),
  };
}

/** Replaces text in a Claim 169 payload and keeps its signature. Both texts must have the same UTF-8 length. */
export function modifyClaim169Field(
  qrPayload: string,
  originalText: string,
  replacementText: string,
): string {
  return encodeClaim169Payload(
    replaceText(inflateSync(decodeBase45(qrPayload)), originalText, replacementText),
  );
}

/** Overwrites the first occurrence of `originalText` in a copy of `data`. */
export function replaceText(data: Uint8Array, originalText: string, replacementText: string): Uint8Array {
  const buffer = Buffer.from(data);
  const index = buffer.indexOf(originalText);
  if (index === -1) throw new Error(`data does not contain originalText "${originalText}"`);
  if (Buffer.byteLength(originalText) !== Buffer.byteLength(replacementText)) {
    throw new Error('originalText and replacementText differ in UTF-8 length');
  }
  buffer.write(replacementText, index);
  return Uint8Array.from(buffer);
}

/** In the order of the format. */
const TEST_CARD_FIELDS = {
  contactIndicator: '3',
  referenceId: '730620240115093000123',
  name: 'Kiran Rao',
  birthDate: '09-11-1975',
  gender: 'M',
  careOf: 'S/O: Mohan Rao',
  district: 'Mysuru',
  landmark: 'Near Clock Tower',
  house: '27',
  location: 'Devaraja Mohalla',
  pinCode: '570001',
  postOffice: 'Mysuru GPO',
  state: 'Karnataka',
  street: 'Ashoka Road',
  subDistrict: 'Mysuru Taluk',
  town: 'Lashkar',
};

interface RsaKeyPair {
  publicKey: KeyObject;
  privateKey: KeyObject;
}

let cardSignerKeyPair: RsaKeyPair | undefined;

/** Generates the key pair on first use, because most importers build no printed card. */
function getCardSignerKeyPair(): RsaKeyPair {
  cardSignerKeyPair ??= generateKeyPairSync('rsa', { modulusLength: 2048 });
  return cardSignerKeyPair;
}

export function getCardSignerJwk(): Jwk {
  const { n, e } = getCardSignerKeyPair().publicKey.export({ format: 'jwk' });
  return { kty: 'RSA', alg: 'RS256', use: 'sig', kid: 'test-card-signer', n, e };
}

export interface SecureQrOptions {
  /** Defaults to `V2`. Null selects the first layout, which has no version field. */
  version?: string | null;
  fields?: Partial<typeof TEST_CARD_FIELDS>;
  photo?: Uint8Array;
  hashes?: Uint8Array;
}

/** Builds the uncompressed, signed bytes of a printed card's Secure QR. */
export function buildSecureQrData({
  version = 'V2',
  fields,
  photo = TEST_JPEG_2000,
  hashes = new Uint8Array(),
}: SecureQrOptions = {}): Uint8Array {
  const commonValues = Object.values({ ...TEST_CARD_FIELDS, ...fields });
  const values = version === null ? commonValues : [version, ...commonValues, '3210'];
  const text = Buffer.from(values.map((value) => `${value}\xff`).join(''), 'latin1');
  const message = concatBytes(text, photo, hashes);
  return concatBytes(message, sign('sha256', message, getCardSignerKeyPair().privateKey));
}

/** Compresses `data` and writes the result as one decimal integer. */
export function encodeSecureQrPayload(data: Uint8Array, compression: 'gzip' | 'zlib' = 'gzip'): string {
  const compressed = compression === 'gzip' ? gzipSync(data) : deflateSync(data);
  return BigInt(`0x${compressed.toString('hex')}`).toString();
}

export function buildSecureQrPayload(options?: SecureQrOptions): string {
  return encodeSecureQrPayload(buildSecureQrData(options));
}

function buildIdentityClaim(resident: QrResident, preset: Schemas['DisclosurePreset']): Map<number, unknown> {
  const face = { 62: [toCborMap({ 0: base64.decode(resident.photo), 1: 0, 2: 1 })] };
  if (preset === 'ageOver18') return toCborMap({ ...face, 75: true });

  const nameAndPhoto = { ...face, 1: resident.maskedNumber, 4: resident.name };
  if (preset === 'nameAndPhoto') return toCborMap(nameAndPhoto);

  return toCborMap({
    ...nameAndPhoto,
    ...(isYearOnly(resident.dob) ? { 76: Number(resident.dob) } : { 8: resident.dob.replaceAll('-', '') }),
    9: { M: 1, F: 2, T: 3 }[resident.gender],
    10: resident.address,
  });
}

/** Converts an object to a map with integer labels, without its undefined values. */
export function toCborMap(entries: Record<number, unknown>): Map<number, unknown> {
  const definedEntries = Object.entries(entries).filter(([, value]) => value !== undefined);
  return new Map(definedEntries.map(([label, value]) => [Number(label), value]));
}

function isYearOnly(dob: string): boolean {
  return dob.length === 4;
}

function addYears(date: Date, yearCount: number): Date {
  const result = new Date(date);
  result.setUTCFullYear(date.getUTCFullYear() + yearCount);
  return result;
}

function toEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / 1000);
}
