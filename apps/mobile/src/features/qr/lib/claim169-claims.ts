import { z } from 'zod/v3';
import { byteStringSchema, cborMapSchema, decodeCbor } from './claim169-envelope';
import { encodeImageDataUri } from './image-data-uri';
import type { IdentityFields } from './qr-verification-types';

const CWT_LABEL = { expiresAt: 4, notBefore: 5, issuedAt: 6, identity: 169 } as const;
/** Labels 75 and 76 are our own; the others are from MOSIP Claim 169, version 1.2.1. */
const IDENTITY_LABEL = {
  maskedNumber: 1,
  name: 4,
  birthDate: 8,
  gender: 9,
  address: 10,
  faces: 62,
  isOver18: 75,
  birthYear: 76,
} as const;
const FACE_LABEL = { data: 0, format: 1, subFormat: 2 } as const;
const IMAGE_FORMAT = 0;
const JPEG_SUB_FORMAT = 1;
const GENDER_BY_CODE: Record<number, IdentityFields['gender']> = { 1: 'M', 2: 'F', 3: 'T' };
const BIRTH_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

const timestampSchema = z.number().transform((epochSeconds) => new Date(epochSeconds * 1000));

const faceSchema = cborMapSchema.pipe(
  z.object({
    [FACE_LABEL.data]: byteStringSchema,
    [FACE_LABEL.format]: z.number().optional(),
    [FACE_LABEL.subFormat]: z.number().optional(),
  }),
);

const identitySchema = cborMapSchema.pipe(
  z
    .object({
      [IDENTITY_LABEL.maskedNumber]: z.string(),
      [IDENTITY_LABEL.name]: z.string(),
      [IDENTITY_LABEL.birthDate]: z.string(),
      [IDENTITY_LABEL.gender]: z.number().transform((code) => GENDER_BY_CODE[code]),
      [IDENTITY_LABEL.address]: z.string(),
      [IDENTITY_LABEL.faces]: z.array(faceSchema),
      [IDENTITY_LABEL.isOver18]: z.boolean(),
      [IDENTITY_LABEL.birthYear]: z.number().transform(String),
    })
    .partial(),
);

const claimsSchema = cborMapSchema.pipe(
  z.object({
    [CWT_LABEL.expiresAt]: timestampSchema.optional(),
    [CWT_LABEL.notBefore]: timestampSchema.optional(),
    [CWT_LABEL.issuedAt]: timestampSchema.optional(),
    [CWT_LABEL.identity]: identitySchema,
  }),
);

export interface Claim169Claims {
  expiresAt?: Date;
  notBefore?: Date;
  identityFields: IdentityFields;
}

/** Decodes the CWT claims and ignores unknown labels. Throws if claim 169 is absent or a type is wrong. */
export function decodeClaim169Claims(encodedClaims: Uint8Array): Claim169Claims {
  const claims = claimsSchema.parse(decodeCbor(encodedClaims));
  const identity = claims[CWT_LABEL.identity];
  const birthDate = identity[IDENTITY_LABEL.birthDate]?.replace(BIRTH_DATE_PATTERN, '$1-$2-$3');
  const jpegFace = identity[IDENTITY_LABEL.faces]?.find(
    (face) => face[FACE_LABEL.format] === IMAGE_FORMAT && face[FACE_LABEL.subFormat] === JPEG_SUB_FORMAT,
  );

  return {
    expiresAt: claims[CWT_LABEL.expiresAt],
    notBefore: claims[CWT_LABEL.notBefore],
    identityFields: {
      source: 'claim169',
      name: identity[IDENTITY_LABEL.name],
      dob: birthDate ?? identity[IDENTITY_LABEL.birthYear],
      gender: identity[IDENTITY_LABEL.gender],
      address: identity[IDENTITY_LABEL.address],
      maskedNumber: identity[IDENTITY_LABEL.maskedNumber],
      photo: jpegFace && encodeImageDataUri('image/jpeg', jpegFace[FACE_LABEL.data]),
      isOver18: identity[IDENTITY_LABEL.isOver18],
      issuedAt: claims[CWT_LABEL.issuedAt],
    },
  };
}
