import { hex } from '@scure/base';
import type { DeviceServices } from '../device/device-services';

// 32 characters, so that a byte maps to them without bias; I, O, 0 and 1 are left out as look-alikes.
const SHARE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function generateId(device: DeviceServices): string {
  return hex.encode(device.crypto.getRandomBytes(16));
}

export function generateShareCode(device: DeviceServices): string {
  const characters = Array.from(device.crypto.getRandomBytes(4), (byte) =>
    SHARE_CODE_ALPHABET.charAt(byte % SHARE_CODE_ALPHABET.length),
  );
  return characters.join('');
}
