import { z } from 'zod/v3';
import { FIELD_SCHEMAS, type FieldSchema } from '../../../shared/lib/field-schemas';
import { INPUT_FORMATS, type InputFormat } from '../../../shared/lib/input-formats';
import type { FieldName, FormDefinition, FormValues, IdentifierKind } from './form-definition';

interface TextField {
  labelKey:
    | `fields.${IdentifierKind | 'name' | 'contact' | 'pinCode' | 'shareCode' | `addressLine${1 | 2 | 3}`}`
    | 'captcha.label';
  format: InputFormat;
  schema: FieldSchema;
}

const TEXT_FIELDS = {
  name: { labelKey: 'fields.name', format: INPUT_FORMATS.name, schema: FIELD_SCHEMAS.requiredText },
  contact: { labelKey: 'fields.contact', format: INPUT_FORMATS.contact, schema: FIELD_SCHEMAS.contact },
  addressLine1: {
    labelKey: 'fields.addressLine1',
    format: INPUT_FORMATS.shortText,
    schema: FIELD_SCHEMAS.requiredText,
  },
  addressLine2: {
    labelKey: 'fields.addressLine2',
    format: INPUT_FORMATS.shortText,
    schema: FIELD_SCHEMAS.optionalText,
  },
  addressLine3: {
    labelKey: 'fields.addressLine3',
    format: INPUT_FORMATS.shortText,
    schema: FIELD_SCHEMAS.requiredText,
  },
  pinCode: { labelKey: 'fields.pinCode', format: INPUT_FORMATS.sixDigits, schema: FIELD_SCHEMAS.pinCode },
  shareCode: {
    labelKey: 'fields.shareCode',
    format: INPUT_FORMATS.shareCode,
    schema: FIELD_SCHEMAS.shareCode,
  },
  captchaAnswer: {
    labelKey: 'captcha.label',
    format: INPUT_FORMATS.sixDigits,
    schema: FIELD_SCHEMAS.captchaAnswer,
  },
} satisfies Partial<Record<FieldName, TextField>>;

const IDENTIFIER_FORMATS: Record<IdentifierKind, InputFormat> = {
  identityNumber: INPUT_FORMATS.identityNumber,
  virtualId: INPUT_FORMATS.virtualId,
  identityNumberOrVirtualId: INPUT_FORMATS.virtualId,
  anyIdentifier: INPUT_FORMATS.anyIdentifier,
};

export type TextFieldName = keyof typeof TEXT_FIELDS | 'residentIdentifier';

export function isTextFieldName(name: FieldName): name is TextFieldName {
  return name === 'residentIdentifier' || name in TEXT_FIELDS;
}

export function getTextField(
  name: TextFieldName,
  identifierKind: IdentifierKind = 'identityNumber',
): TextField {
  if (name !== 'residentIdentifier') return TEXT_FIELDS[name];
  return {
    labelKey: `fields.${identifierKind}`,
    format: IDENTIFIER_FORMATS[identifierKind],
    schema: FIELD_SCHEMAS[identifierKind],
  };
}

/** A holder neither types the number nor solves a captcha. */
export function getFieldNames(definition: FormDefinition<unknown>, isHolder: boolean): FieldName[] {
  if (isHolder) return definition.fieldNames;
  return [
    ...(definition.identifierKind ? (['residentIdentifier'] as const) : []),
    ...definition.fieldNames,
    ...(definition.acceptsGuestTotp ? (['channel'] as const) : []),
    'captchaAnswer',
  ];
}

export function buildFormSchema(
  fieldNames: FieldName[],
  identifierKind: IdentifierKind | undefined,
): z.ZodType<FormValues> {
  const getSchema = (name: TextFieldName): FieldSchema =>
    fieldNames.includes(name) ? getTextField(name, identifierKind).schema : z.string();
  return z.object({
    residentIdentifier: getSchema('residentIdentifier'),
    name: getSchema('name'),
    contact: getSchema('contact'),
    identifierType: z.enum(['identityNumber', 'enrolmentId']),
    addressLine1: getSchema('addressLine1'),
    addressLine2: getSchema('addressLine2'),
    addressLine3: getSchema('addressLine3'),
    pinCode: getSchema('pinCode'),
    shareCode: getSchema('shareCode'),
    isMasked: z.boolean(),
    regenerate: z.boolean(),
    channel: z.enum(['sms', 'totp']),
    captchaAnswer: getSchema('captchaAnswer'),
  });
}

export function getDefaultValues(residentIdentifier: string, shareCode: string): FormValues {
  return {
    residentIdentifier,
    name: '',
    contact: '',
    identifierType: 'identityNumber',
    addressLine1: '',
    addressLine2: '',
    addressLine3: '',
    pinCode: '',
    shareCode,
    isMasked: true,
    regenerate: false,
    channel: 'sms',
    captchaAnswer: '',
  };
}
