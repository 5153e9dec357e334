import { gzipSync, zlibSync } from 'fflate';
import { inflateBounded, MAX_INFLATED_BYTE_COUNT } from './bounded-inflate';

describe.each([
  ['zlib', zlibSync],
  ['gzip', gzipSync],
])('inflateBounded with %s', (_format, compress) => {
  test('restores the data wherever the trailer falls in the last input chunk', () => {
    for (let length = 1; length <= 200; length++) {
      const data = Uint8Array.from({ length }, (_, index) => (index * index * 31 + index) % 251);

      expect(inflateBounded(compress(data))).toEqual(data);
    }
  });

  test('accepts exactly 64 KB', () => {
    const compressed = compress(new Uint8Array(MAX_INFLATED_BYTE_COUNT));

    expect(inflateBounded(compressed)).toHaveLength(65_536);
  });

  test('rejects one byte more than 64 KB', () => {
    const compressed = compress(new Uint8Array(MAX_INFLATED_BYTE_COUNT + 1));

    expect(() => inflateBounded(compressed)).toThrow('exceeds 65536 bytes');
  });

  test('stops reading its input once the output exceeds the limit', () => {
    const compressed = compress(new Uint8Array(4_000_000));
    const subarraySpy = jest.spyOn(compressed, 'subarray');

    expect(() => inflateBounded(compressed)).toThrow('exceeds 65536 bytes');

    const [, lastReadEnd] = subarraySpy.mock.lastCall;
    expect(lastReadEnd).toBeLessThan(compressed.length / 10);
  });

  test('rejects a truncated stream', () => {
    const compressed = compress(Uint8Array.from({ length: 200 }, (_, index) => index));

    expect(() => inflateBounded(compressed.slice(0, 100))).toThrow('unexpected EOF');
  });
});
