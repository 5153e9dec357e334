import QRCode from 'qrcode';
import type { Phone } from './phone';

/** In Indiranagar, Bengaluru. */
const POSITION = { latitude: 12.9791, longitude: 77.6412 };

export async function grantLocation({ page }: Phone) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(POSITION);
}

export function grantCamera({ page }: Phone) {
  return page.context().grantPermissions(['camera']);
}

/** Chromium denies every permission that a grant leaves out. */
export function denyPermissions({ page }: Phone) {
  return page.context().grantPermissions([]);
}

/** Answers the scan screen's picture picker with `png`. */
export async function pickImage(phone: Phone, png: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('scan.pickImage');
  await (await fileChooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer: png });
}

export function drawQrCode(qrPayload: string): Promise<Buffer> {
  return QRCode.toBuffer(qrPayload, { errorCorrectionLevel: 'L', scale: 6 });
}
