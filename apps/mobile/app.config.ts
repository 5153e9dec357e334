import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

type PermissionTexts = Record<'camera' | 'location' | 'faceId' | 'photos', string>;

const APP_ID = 'app.mohar.mobile';

function readPermissionTexts(localeDirectory: string, languageCode: string): PermissionTexts {
  return JSON.parse(readFileSync(path.join(localeDirectory, `${languageCode}.json`), 'utf8')).permissions;
}

/** iOS shows these texts in its permission dialogs; Android supplies its own. */
function buildLocales(localeDirectory: string): ExpoConfig['locales'] {
  const locales = readdirSync(localeDirectory).map((fileName) => {
    const languageCode = path.parse(fileName).name;
    const { camera, location, faceId, photos } = readPermissionTexts(localeDirectory, languageCode);
    const ios = {
      NSCameraUsageDescription: camera,
      NSLocationWhenInUseUsageDescription: location,
      NSFaceIDUsageDescription: faceId,
      NSPhotoLibraryUsageDescription: photos,
    };
    return [languageCode, { ios }];
  });
  return Object.fromEntries(locales);
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const localeDirectory = path.join(projectRoot, 'src/shared/i18n/locales');
  const { camera, location, faceId, photos } = readPermissionTexts(localeDirectory, 'en');
  return {
    name: 'Mohar',
    slug: 'mohar',
    scheme: 'mohar',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: buildLocales(localeDirectory),
    experiments: { tsconfigPaths: false },
    ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#3d1fa3',
      },
      // Libraries and the template declare these; the app uses none of them.
      blockedPermissions: [
        'ACCESS_FINE_LOCATION',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
        'WRITE_SETTINGS',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 132, backgroundColor: '#150d3b' },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-camera', { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        { photosPermission: photos, cameraPermission: camera, microphonePermission: false },
      ],
      ['expo-local-authentication', { faceIDPermission: faceId }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: faceId }],
    ],
  };
}
