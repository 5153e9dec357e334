import { crc32, inflateSync } from 'node:zlib';
import { base64 } from '@scure/base';
import { TEST_JPEG_2000 } from '../../../../test/qr-fixtures';
import { convertJpeg2000ToPng } from './jpeg2000-to-png';

/** TEST_JPEG_2000 as two 2×2 tiles. */
const TILED_JPEG_2000 = base64.decode(
  '/0//UQAvAAAAAAAEAAAAAgAAAAAAAAAAAAAAAgAAAAIAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAQQEAAH/XAAHQEBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAA/AAH/k8fUBAifx9QCCd+ACATD6gGH1AMPtAQEBwfH2gM/ABj8AEAJBADPwAZ+ADPzAgkAAN//kAAKAAEAAAA6AAH/k8PnBAcvz7QEBN+ACATH2gUfaBR+AEACfwJ/An/PwAZ+ADH4AIAHBAmn4AIJ/9k=',
);
/** TEST_JPEG_2000 with one component. */
const GREYSCALE_JPEG_2000 = base64.decode(
  '/0//UQApAAAAAAAEAAAAAgAAAAAAAAAAAAAABAAAAAIAAAAAAAAAAAABBwEB/1IADAAAAAEAAAQEAAH/XAAEQED/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAAaAAH/k8+0JAjWhEpRlPQlx//Z',
);

function readPngChunks(png) {
  const buffer = Buffer.from(png);
  const chunks = [];
  for (let offset = 8; offset < buffer.length;) {
    const dataEnd = offset + 8 + buffer.readUInt32BE(offset);
    chunks.push({
      type: buffer.toString('ascii', offset + 4, offset + 8),
      data: buffer.subarray(offset + 8, dataEnd),
      hasValidChecksum: buffer.readUInt32BE(dataEnd) === crc32(buffer.subarray(offset + 4, dataEnd)),
    });
    offset = dataEnd + 4;
  }
  return chunks;
}

test('writes the PNG signature and the required chunks with valid checksums', () => {
  const png = convertJpeg2000ToPng(TEST_JPEG_2000);

  expect(Buffer.from(png).toString('latin1', 0, 8)).toBe('\x89PNG\r\n\x1a\n');
  expect(readPngChunks(png)).toMatchObject(
    ['IHDR', 'IDAT', 'IEND'].map((type) => ({ type, hasValidChecksum: true })),
  );
});

test.each([
  ['one tile', TEST_JPEG_2000],
  ['two tiles', TILED_JPEG_2000],
])('keeps the size and pixels of an RGB image with %s', (_description, image) => {
  const [header, imageData] = readPngChunks(convertJpeg2000ToPng(image));

  expect([...header.data]).toEqual([0, 0, 0, 4, 0, 0, 0, 2, 8, 2, 0, 0, 0]);
  expect(inflateSync(imageData.data).toString('hex')).toBe(
    ['00', 'ff0000', '00ff00', 'ff0000', 'ff0000', '00', 'ff0000', 'ff0000', '0000ff', 'ffffff'].join(''),
  );
});

test('keeps the size and pixels of a greyscale image', () => {
  const [header, imageData] = readPngChunks(convertJpeg2000ToPng(GREYSCALE_JPEG_2000));

  expect([...header.data]).toEqual([0, 0, 0, 4, 0, 0, 0, 2, 8, 0, 0, 0, 0]);
  expect([...inflateSync(imageData.data)]).toEqual([0, 54, 182, 54, 54, 0, 54, 54, 18, 255]);
});

test('throws when the end marker is missing', () => {
  expect(() => convertJpeg2000ToPng(TEST_JPEG_2000.slice(0, -2))).toThrow('no end-of-codestream marker');
});
