import { registerRootComponent } from 'expo';
import { createAppRoot } from './src/app-root';
import { nativeDeviceServices } from './src/shared/device/native-device-services';
import { parseReleaseConfig } from './src/shared/runtime/release-config';

const releaseConfig = parseReleaseConfig(
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_TRUSTED_KEYS,
);

registerRootComponent(createAppRoot({ device: nativeDeviceServices, ...releaseConfig }));
