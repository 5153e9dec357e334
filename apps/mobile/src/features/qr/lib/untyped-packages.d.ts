declare module '@digitalbazaar/base45' {
  /** Reads `input.buffer` from offset 0, so `input` must not be a view with a byte offset. */
  export function encode(input: Uint8Array): string;
  export function decode(input: string): Uint8Array;
}

declare module 'jpeg2000' {
  import type { Buffer } from 'buffer/';

  interface JpxTile {
    left: number;
    top: number;
    width: number;
    height: number;
    /** 8-bit samples in row-major order, with the components interleaved. */
    items: Uint8ClampedArray;
  }

  export class JpxImage {
    failOnCorruptedImage: boolean;
    width: number;
    height: number;
    componentsCount: number;
    tiles: JpxTile[];
    parse(data: Buffer): void;
  }
}
