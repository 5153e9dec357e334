import { readFileSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { getLaunchOptions } from './chromium';
import { test as base, openPhone } from './fixtures';
import type { Phone } from './phone';

const FRAME_WIDTH = 1280;
const FRAME_HEIGHT = 960;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

function getVideoPath() {
  return base.info().outputPath('camera.y4m');
}

/** Writes the one-frame video that `cameraPhone` sees: `png` in greyscale, centred on white. */
export function writeCameraFrame(png: Buffer) {
  const { width, height, data } = PNG.sync.read(png);
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  const origin =
    Math.floor((FRAME_HEIGHT - height) / 2) * FRAME_WIDTH + Math.floor((FRAME_WIDTH - width) / 2);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      luma.writeUInt8(data.readUInt8((y * width + x) * 4), origin + y * FRAME_WIDTH + x);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  writeFileSync(getVideoPath(), Buffer.concat([Buffer.from(header), luma, chroma]));
}

export async function decodeQrCode(png: Buffer) {
  // By default, the decoder downloads its WebAssembly file.
  const wasmBinary = Uint8Array.from(
    readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  ).buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const [barcode] = await readBarcodes(png);
  if (!barcode) throw new Error('png holds no QR code');
  return barcode.text;
}

/** Adds a phone in a second browser, because the fake camera's video is a launch argument. */
export const test = base.extend<{ cameraPhone: Phone }>({
  cameraPhone: async ({ playwright, server }, provide) => {
    const launchOptions = getLaunchOptions([`--use-file-for-fake-video-capture=${getVideoPath()}`]);
    const browser = await playwright.chromium.launch(launchOptions);
    const phone = await openPhone(browser, server);
    await provide(phone);
    await phone.close().finally(() => browser.close());
  },
});
