import fc from 'fast-check';
import {
  buildCoseSign1,
  buildSecureQrData,
  encodeClaim169Payload,
  encodeSecureQrPayload,
  getCardSignerJwk,
  TEST_QR_JWK,
} from '../../../../test/qr-fixtures';
import { verifyIdentityQr } from './verify-identity-qr';

const NOW = new Date('2026-06-01T10:00:00Z');
const TRUSTED_KEYS = [TEST_QR_JWK, getCardSignerJwk()];
const RUN_PARAMETERS = { seed: 169, numRuns: 400 };

const verifyNow = (qrPayload) => verifyIdentityQr(qrPayload, TRUSTED_KEYS, NOW);

/** Generates copies of `original` with up to three replacements, insertions or deletions, or a truncation. */
function generateMutations(original, element) {
  const index = fc.nat({ max: original.length - 1 });
  const replacement = fc.tuple(index, fc.constant(1), element);
  const insertion = fc.tuple(index, fc.constant(0), element);
  const deletion = fc.tuple(index, fc.integer({ min: 1, max: 3 }));
  const truncation = fc.tuple(index, fc.constant(original.length));
  // Replacements keep the structure intact, so they reach the signature check most often.
  const splice = fc.oneof({ arbitrary: replacement, weight: 7 }, insertion, deletion, truncation);

  return fc.array(splice, { minLength: 1, maxLength: 3 }).map((splices) => {
    const mutated = [...original];
    for (const spliceArguments of splices) mutated.splice(...spliceArguments);
    return mutated;
  });
}

describe.each([
  {
    format: 'Claim 169 code',
    data: buildCoseSign1({ issuedAt: NOW }),
    encodePayload: encodeClaim169Payload,
    alphabet: '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:',
  },
  {
    format: 'printed card',
    data: buildSecureQrData(),
    encodePayload: encodeSecureQrPayload,
    alphabet: '0123456789',
  },
])('a mutated $format', ({ data, encodePayload, alphabet }) => {
  const originalPayload = encodePayload(data);
  const originalResult = verifyNow(originalPayload);

  function expectOriginalFieldsOrNone(qrPayload) {
    const result = verifyNow(qrPayload);
    expect(result.identityFields).toEqual(
      result.status === 'valid' ? originalResult.identityFields : undefined,
    );
  }

  test('starts from a valid code', () => {
    expect(originalResult.status).toBe('valid');
  });

  test('never yields other fields or throws when its text changes', () => {
    const mutations = generateMutations(originalPayload, fc.constantFrom(...alphabet));

    fc.assert(
      fc.property(mutations, (characters) => expectOriginalFieldsOrNone(characters.join(''))),
      RUN_PARAMETERS,
    );
  });

  test('never yields other fields or throws when its bytes change before compression', () => {
    const mutations = generateMutations(data, fc.nat({ max: 255 }));

    fc.assert(
      fc.property(mutations, (bytes) => expectOriginalFieldsOrNone(encodePayload(Uint8Array.from(bytes)))),
      RUN_PARAMETERS,
    );
  });
});

test('arbitrary text is unsupported', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(verifyNow(text)).toEqual({ status: 'unsupportedFormat' });
    }),
    RUN_PARAMETERS,
  );
});
