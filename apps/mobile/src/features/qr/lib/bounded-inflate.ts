import { concatBytes } from '@noble/hashes/utils.js';
import { Gunzip, Unzlib } from 'fflate';

export const MAX_INFLATED_BYTE_COUNT = 64 * 1024;
/** DEFLATE expands at most 1,032 times, so one input chunk yields at most about 64 KB. */
const INPUT_CHUNK_BYTE_COUNT = 64;
const GZIP_FIRST_BYTE = 0x1f;

/**
 * Inflates gzip or zlib data. Throws if it is malformed, or as soon as the output exceeds
 * MAX_INFLATED_BYTE_COUNT. It streams because fflate's `out` option bounds memory but not time.
 */
export function inflateBounded(compressed: Uint8Array): Uint8Array {
  const outputChunks: Uint8Array[] = [];
  let outputByteCount = 0;
  const inflater = compressed[0] === GZIP_FIRST_BYTE ? new Gunzip() : new Unzlib();
  inflater.ondata = (chunk) => {
    outputByteCount += chunk.length;
    if (outputByteCount > MAX_INFLATED_BYTE_COUNT) {
      throw new RangeError(`inflated data exceeds ${MAX_INFLATED_BYTE_COUNT} bytes`);
    }
    outputChunks.push(chunk);
  };

  for (let start = 0; start < compressed.length; start += INPUT_CHUNK_BYTE_COUNT) {
    const end = start + INPUT_CHUNK_BYTE_COUNT;
    inflater.push(compressed.subarray(start, end), end >= compressed.length);
  }
  return concatBytes(...outputChunks);
}
