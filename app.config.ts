import type { ExpoConfig } from 'expo/config';

import { androidPackage, iosBundleIdentifier } from './identifiers.json';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Viro has binaries only for ARM devices. A build without it reports AR as unsupported. */
const includesAr = process.env.JUGGLING_OMIT_AR !== '1';

const DARK_BACKGROUND = '#0D0C1A';
const LIGHT_BACKGROUND = '#F5F3FA';

const BUILD_PROPERTIES = {
  android: {
    // The minimum of Health Connect's client library.
    minSdkVersion: 26,
    // Viro loads its renderer at launch, which would crash the app on any other architecture.
    ...(includesAr && { buildArchs: ['armeabi-v7a', 'arm64-v8a'] }),
  },
  // An app that is built with the iOS 27 SDK does not launch without the scene life cycle.
  ios: { enableSceneSupport: true },
};

/** Apple's codes for why the app and its libraries call each category of required-reason API. */
const IOS_API_REASON_CODES = {
  // The app's own defaults, and those that it shares with its widgets.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files inside the app's container.
  FileTimestamp: ['C617.1'],
  // Elapsed time between events in the app.
  SystemBootTime: ['35F9.1'],
  // Free space before a file is written.
  DiskSpace: ['E174.1'],
};

/** Modifications run from the last plugin to the first, so a correction precedes its target. */
const AR_PLUGINS: Plugins = [
  './plugins/with-viro-corrections',
  [
    '@reactvision/react-viro',
    {
      provider: 'none',
      telemetry: false,
      android: { xRMode: ['AR'] },
      ios: {
        cameraUsagePermission:
          'The camera shows your room so that the juggler can stand in it. Nothing is recorded unless you take a snapshot.',
      },
    },
  ],
];

const HEALTH_PLUGINS: Plugins = [
  './plugins/with-health-connect-rationale',
  [
    '@kingstinct/react-native-healthkit',
    {
      background: false,
      NSHealthShareUsageDescription:
        'Your weight is used to estimate the energy you burn while juggling.',
      NSHealthUpdateUsageDescription:
        'Your juggling workouts are saved to Health so that they count towards your exercise goals.',
    },
  ],
];

const MEDIA_PLUGINS: Plugins = [
  [
    'react-native-audio-api',
    {
      iosBackgroundMode: false,
      androidForegroundService: false,
      androidPermissions: [],
      disableFFmpeg: true,
      disableStaticExternalLibs: true,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: false,
      granularPermissions: [],
      savePhotosPermission:
        'Snapshots and GIFs that you choose to save are added to your photos. The app cannot see the rest of your library.',
    },
  ],
];

const config: ExpoConfig = {
  name: 'Juggling Patterns',
  slug: 'juggling-patterns',
  scheme: 'jugglingpatterns',
  version,
  platforms: ['ios', 'android'],
  // The app unlocks rotation at run time on tablets and on screens that the juggler fills.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: iosBundleIdentifier,
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASON_CODES).map(
        ([category, reasonCodes]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasonCodes,
        }),
      ),
    },
  },
  android: {
    package: androidPackage,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-icon-foreground.png',
      backgroundImage: './assets/android-icon-background.png',
      monochromeImage: './assets/android-icon-monochrome.png',
    },
    permissions: [
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_EXERCISE',
    ],
    // Declared by the template or by libraries, and unused by the app.
    blockedPermissions: [
      'android.permission.NFC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.oculus.permission.EYE_TRACKING',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', BUILD_PROPERTIES],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/with-android-storage',
    './plugins/with-widgets',
    ...HEALTH_PLUGINS,
    ...MEDIA_PLUGINS,
    ...(includesAr ? AR_PLUGINS : []),
  ],
};

export default config;
