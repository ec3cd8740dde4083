// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGE_CODES } from './src/domain/language';
import { ios as prompts } from './src/i18n/locales/native/en.json';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/theme/palette';

const APPLICATION_ID = 'app.meetmark.mobile';

/** Apple's reason codes for the APIs that the app and its libraries call. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Meetmark',
  slug: 'meetmark',
  scheme: 'meetmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, `./src/i18n/locales/native/${code}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // The pin's coordinates, which can be the user's position, go to Mapbox.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: LIGHT_PALETTE.brand,
    },
    // Declared by the project template or a library, and unused.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_PALETTE.background,
        dark: { image: './assets/icons/splash-icon.png', backgroundColor: DARK_PALETTE.background },
      },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGE_CODES] }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-media-library',
      {
        // Never requested, but App Store validation requires it of an app that links PhotoKit.
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: prompts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-share-intent',
      {
        // Also names the Xcode target, so it must differ from the app's name.
        iosShareExtensionName: 'Meetmark Card',
        iosActivationRules: { NSExtensionActivationSupportsImageWithMaxCount: 1 },
        androidIntentFilters: ['image/*'],
      },
    ],
    '@rnmapbox/maps',
    './plugins/withoutShareReplay.ts',
    './plugins/withoutMlKitUploads.ts',
  ],
};

export default config;
