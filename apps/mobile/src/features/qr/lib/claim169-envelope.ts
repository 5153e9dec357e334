import { decode as decodeBase45 } from '@digitalbazaar/base45';
import { decode, encode, type TagDecoder } from 'cborg';
import { z } from 'zod/v3';
import { inflateBounded } from './bounded-inflate';
import type { SignedMessage } from './trusted-keys';

/** The Base45 decoder reads a character above U+00FF as zero instead of rejecting it. */
const BASE45_PATTERN = /^[0-9A-Z $%*+\-./:]+$/;
const COSE_SIGN1_TAG = 18;
const CWT_TAG = 61;
const ALGORITHM_LABEL = 1;
const KEY_ID_LABEL = 4;

export const byteStringSchema = z.instanceof(Uint8Array);
/** Converts a CBOR map to an object, so that `z.object` can describe its integer labels. */
export const cborMapSchema = z
  .map(z.union([z.number(), z.string()]), z.unknown())
  .transform((map): unknown => Object.fromEntries(map));

const coseSign1Schema = z.tuple([byteStringSchema, cborMapSchema, byteStringSchema, byteStringSchema]);
const protectedHeaderSchema = cborMapSchema.pipe(
  z.object({ [ALGORITHM_LABEL]: z.number(), [KEY_ID_LABEL]: byteStringSchema.optional() }),
);

/** A decoded COSE_Sign1 (RFC 9052). Nothing in it is verified. */
export interface Claim169Envelope extends SignedMessage {
  algorithm: number;
  keyId?: string;
  /** The CBOR-encoded CWT claims. */
  encodedClaims: Uint8Array;
}

const unwrapTag: TagDecoder = (decodeContent) => decodeContent();

export function decodeCbor(bytes: Uint8Array): unknown {
  return decode(bytes, {
    useMaps: true,
    rejectDuplicateMapKeys: true,
    tags: { [COSE_SIGN1_TAG]: unwrapTag, [CWT_TAG]: unwrapTag },
  });
}

/** Decodes Base45, zlib and COSE_Sign1. Throws if `qrPayload` is malformed at any of these layers. */
export function decodeClaim169Envelope(qrPayload: string): Claim169Envelope {
  if (!BASE45_PATTERN.test(qrPayload)) throw new Error('qrPayload is not Base45');
  const coseSign1 = decodeCbor(inflateBounded(decodeBase45(qrPayload)));
  const [encodedHeader, , encodedClaims, signature] = coseSign1Schema.parse(coseSign1);
  const header = protectedHeaderSchema.parse(decodeCbor(encodedHeader));
  const keyIdBytes = header[KEY_ID_LABEL];

  return {
    algorithm: header[ALGORITHM_LABEL],
    keyId: keyIdBytes && new TextDecoder().decode(keyIdBytes),
    encodedClaims,
    // Sig_structure, with empty external data (RFC 9052, section 4.4).
    message: encode(['Signature1', encodedHeader, new Uint8Array(), encodedClaims]),
    signature,
  };
}
