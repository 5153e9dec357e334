import { prepareZXingModule } from 'barcode-detector';
import type { DeviceServices } from '../src/shared/device/device-services';
import { createFakeDevice, FILE_PREFIX, type FakeStorage } from './fake-device';

const browserStorage: FakeStorage = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

/** A download takes the role of the share sheet. */
async function downloadFile(fileName: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${browserStorage.get(FILE_PREFIX + fileName)}`;
  link.download = fileName;
  link.click();
}

export function createBrowserDevice(): DeviceServices {
  // By default, expo-camera's web decoder comes from a CDN. `copy-decoder.js` serves the installed one.
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` } });
  const device = createFakeDevice(browserStorage);
  return { ...device, files: { ...device.files, share: downloadFile } };
}
