import { useEffect, useState } from 'react';
import { phone } from './environment';
import type { FakePhone } from './fake-phone';

// The parts of the Expo modules that the app calls directly. Each reads or changes the current `phone`.

type PermissionName = keyof FakePhone['permissions'];

async function getPermission(name: PermissionName) {
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

function requestPermission(name: PermissionName) {
  if (phone.permissions[name] === 'undetermined') phone.permissions[name] = phone.permissionPromptAnswer;
  return getPermission(name);
}

function CameraView({ onBarcodeScanned }: Pick<FakePhone, 'onBarcodeScanned'>): null {
  useEffect(() => {
    phone.onBarcodeScanned = onBarcodeScanned;
    return () => void (phone.onBarcodeScanned = undefined);
  }, [onBarcodeScanned]);
  return null;
}

function createAudioPlayer() {
  let sourceUrl = '';
  return {
    replace: ({ uri }: { uri: string }) => void (sourceUrl = uri),
    play: () => void phone.playedAudioUrls.push(sourceUrl),
  };
}

export const audio = {
  setAudioModeAsync: async () => undefined,
  useAudioPlayer: () => useState(createAudioPlayer)[0],
};

export const camera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: () => getPermission('camera'),
    requestCameraPermissionsAsync: () => requestPermission('camera'),
  },
  scanFromURLAsync: async () =>
    phone.galleryImage?.qrPayload ? [{ data: phone.galleryImage.qrPayload }] : [],
};

export const clipboard = { setStringAsync: async (text: string) => void (phone.clipboardText = text) };

export const font = {
  loadAsync: async (fonts: Record<string, unknown>) => {
    for (const family of Object.keys(fonts)) phone.loadedFontFamilies.add(family);
  },
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: async () => undefined,
  selectionAsync: async () => undefined,
};

export const imagePicker = {
  launchImageLibraryAsync: async () => ({
    canceled: !phone.galleryImage,
    assets: phone.galleryImage ? [phone.galleryImage] : null,
  }),
};

export const location = {
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: () => getPermission('location'),
  requestForegroundPermissionsAsync: () => requestPermission('location'),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      if (phone.position)
        resolve({ coords: { latitude: phone.position.lat, longitude: phone.position.lon } });
    }),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.isOnline }),
  addNetworkStateListener: (listener: (state: { isConnected: boolean }) => void) => {
    const { networkListeners } = phone;
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
};
