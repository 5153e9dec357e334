import { numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
/** Greyscale and RGB. */
const COLOUR_TYPE_BY_CHANNEL_COUNT: Record<number, number> = { 1: 0, 3: 2 };

export interface RasterImage {
  width: number;
  height: number;
  channelCount: number;
  /** 8-bit samples in row-major order, with the channels interleaved. */
  samples: Uint8Array;
}

/**
 * Encodes an uncompressed PNG for display from memory. fast-png is not usable here: it creates a
 * Latin-1 TextDecoder at import time, which throws on Hermes.
 */
export function encodePng({ width, height, channelCount, samples }: RasterImage): Uint8Array {
  const colourType = COLOUR_TYPE_BY_CHANNEL_COUNT[channelCount];
  if (colourType === undefined) throw new RangeError(`channelCount is ${channelCount}, expected 1 or 3`);

  // Each scanline starts with its filter type, which stays 0 (none).
  const rowLength = width * channelCount;
  const scanlines = new Uint8Array(height * (rowLength + 1));
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const row = samples.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    scanlines.set(row, rowIndex * (rowLength + 1) + 1);
  }

  // The three zeros select the default compression, filter and interlace methods.
  const pixelFormat = Uint8Array.of(BIT_DEPTH, colourType, 0, 0, 0);
  return concatBytes(
    PNG_SIGNATURE,
    encodeChunk('IHDR', concatBytes(encodeUint32(width), encodeUint32(height), pixelFormat)),
    encodeChunk('IDAT', zlibSync(scanlines, { level: 0 })),
    encodeChunk('IEND', new Uint8Array()),
  );
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const typeAndData = concatBytes(utf8ToBytes(type), data);
  return concatBytes(encodeUint32(data.length), typeAndData, encodeUint32(computeCrc32(typeAndData) >>> 0));
}

function encodeUint32(value: number): Uint8Array {
  return numberToBytesBE(value, 4);
}
