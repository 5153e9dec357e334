import { Buffer } from 'buffer/';
import { JpxImage } from 'jpeg2000';
import { encodePng } from './png-encoder';

const START_OF_DATA_MARKER = Buffer.from([0xff, 0x93]);
const END_OF_CODESTREAM_MARKER = Buffer.from([0xff, 0xd9]);

/**
 * Converts the JPEG 2000 image at the start of `data` to PNG, because Android cannot display JPEG 2000.
 * Bytes after the image are ignored. Throws if the image is malformed or unsupported.
 */
export function convertJpeg2000ToPng(data: Uint8Array): Uint8Array {
  const image = new JpxImage();
  image.failOnCorruptedImage = true;
  image.parse(extractImage(Buffer.from(data)));

  const { width, height, componentsCount: channelCount } = image;
  const samples = new Uint8Array(width * height * channelCount);
  for (const tile of image.tiles) {
    const tileRowLength = tile.width * channelCount;
    for (let rowIndex = 0; rowIndex < tile.height; rowIndex++) {
      const row = tile.items.subarray(rowIndex * tileRowLength, (rowIndex + 1) * tileRowLength);
      samples.set(row, ((tile.top + rowIndex) * width + tile.left) * channelCount);
    }
  }
  return encodePng({ width, height, channelCount, samples });
}

/** Header values and trailing hashes can contain the bytes FF D9, but compressed image data cannot. */
function extractImage(data: Buffer): Buffer {
  const endMarkerIndex = data.indexOf(END_OF_CODESTREAM_MARKER, data.indexOf(START_OF_DATA_MARKER));
  if (endMarkerIndex === -1) throw new Error('JPEG 2000 data has no end-of-codestream marker');
  return data.slice(0, endMarkerIndex + END_OF_CODESTREAM_MARKER.length);
}
