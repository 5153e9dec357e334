import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAppRoot } from '../src/app-root';

// A phone reaches the server on the computer that serves its bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const config = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8080`,
  initialTrustedKeys: [],
};

/* eslint-disable @typescript-eslint/no-require-imports -- Each branch's modules fail to load on the other platform. */
if (Platform.OS === 'web') {
  const { createBrowserDevice }: typeof import('./browser-device') = require('./browser-device');
  const { PreviewFrame }: typeof import('./preview-frame') = require('./preview-frame');
  // Browser tests store the address of their own server.
  const apiUrl = localStorage.getItem('api-url') ?? config.apiUrl;
  registerRootComponent(createAppRoot({ ...config, apiUrl, device: createBrowserDevice() }, PreviewFrame));
} else {
  const {
    nativeDeviceServices,
  }: typeof import('../src/shared/device/native-device-services') = require('../src/shared/device/native-device-services');
  registerRootComponent(createAppRoot({ ...config, device: nativeDeviceServices }));
}
