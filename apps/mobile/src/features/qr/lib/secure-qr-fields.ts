import { Buffer } from 'buffer/';
import { encodeImageDataUri } from './image-data-uri';
import { convertJpeg2000ToPng } from './jpeg2000-to-png';
import type { IdentityFields } from './qr-verification-types';

export const FIELD_DELIMITER = 0xff;

const UNVERSIONED_FIELD_NAMES = [
  'contactIndicator',
  'referenceId',
  'name',
  'birthDate',
  'gender',
  'careOf',
  'district',
  'landmark',
  'house',
  'location',
  'pinCode',
  'postOffice',
  'state',
  'street',
  'subDistrict',
  'town',
] as const;
const VERSIONED_FIELD_NAMES = ['version', ...UNVERSIONED_FIELD_NAMES, 'mobileLastDigits'] as const;

type FieldName = (typeof VERSIONED_FIELD_NAMES)[number];
type TextFields = Partial<Record<FieldName, string>>;

/** In postal order. */
const ADDRESS_FIELD_NAMES: FieldName[] = [
  'careOf',
  'house',
  'street',
  'landmark',
  'location',
  'town',
  'postOffice',
  'subDistrict',
  'district',
  'state',
  'pinCode',
];
const GENDERS = ['M', 'F', 'T'] as const;
const BIRTH_DATE_PATTERN = /^(\d{2})-(\d{2})-(\d{4})$/;

/** Reads the signed part of a Secure QR: text fields, photo and optional hashes. Throws if a field is missing. */
export function readSecureQrFields(message: Uint8Array, hasVersion: boolean): IdentityFields {
  const buffer = Buffer.from(message);
  const fields: TextFields = {};
  let offset = 0;
  for (const fieldName of hasVersion ? VERSIONED_FIELD_NAMES : UNVERSIONED_FIELD_NAMES) {
    const delimiterIndex = message.indexOf(FIELD_DELIMITER, offset);
    if (delimiterIndex === -1) throw new Error(`Secure QR ends before the field ${fieldName}`);
    fields[fieldName] = buffer.toString('latin1', offset, delimiterIndex).trim() || undefined;
    offset = delimiterIndex + 1;
  }

  return {
    source: 'printedCard',
    name: fields.name,
    dob: fields.birthDate?.replace(BIRTH_DATE_PATTERN, '$3-$2-$1'),
    gender: GENDERS.find((gender) => gender === fields.gender),
    address: formatAddress(fields),
    maskedNumber: fields.referenceId && `XXXXXXXX${fields.referenceId.slice(0, 4)}`,
    photo: readPhoto(message.subarray(offset)),
  };
}

/** Town, post office and district often have the same name, which is listed once. */
function formatAddress(fields: TextFields): string | undefined {
  const addressParts = ADDRESS_FIELD_NAMES.flatMap((fieldName) => fields[fieldName] ?? []);
  return [...new Set(addressParts)].join(', ') || undefined;
}

/** A photo that the decoder does not support leaves the signed text fields valid. */
function readPhoto(photoAndHashes: Uint8Array): string | undefined {
  try {
    return encodeImageDataUri('image/png', convertJpeg2000ToPng(photoAndHashes));
  } catch {
    return undefined;
  }
}
