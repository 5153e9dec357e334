import * as Brightness from 'expo-brightness';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Cipher, DeviceServices } from './device-services';
import { deleteNativeDatabase, openNativeDatabase } from './native-database';
import { deletePickedImage, nativeFiles, saveAudio } from './native-files';

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    encrypt: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined(),
    decrypt: (sealedData) => aesDecryptAsync(AESSealedData.fromCombined(sealedData), key),
  };
}

async function raiseBrightness(): Promise<() => Promise<void>> {
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  // On Android, setting a level would keep overriding the system's automatic brightness.
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(previousBrightness);
}

async function setCaptureBlocked(isBlocked: boolean): Promise<void> {
  await (isBlocked ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync());
  // On Android, the call above also blanks the app-switcher preview.
  if (Platform.OS !== 'ios') return;
  await (isBlocked
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync());
}

export const nativeDeviceServices: DeviceServices = {
  openDatabase: openNativeDatabase,
  deleteDatabase: deleteNativeDatabase,
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  crypto: { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)), createCipher },
  files: nativeFiles,
  deletePickedImage,
  saveAudio,
  biometrics: {
    isAvailable: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) ===
      LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG,
    authenticate: async (promptMessage, cancelLabel) => {
      // The phone's passcode must not replace the app's PIN.
      const result = await LocalAuthentication.authenticateAsync({
        promptMessage,
        cancelLabel,
        disableDeviceFallback: true,
        fallbackLabel: '',
        biometricsSecurityLevel: 'strong',
      });
      return result.success;
    },
  },
  raiseBrightness,
  setCaptureBlocked,
  openSettings,
};
