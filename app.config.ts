// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';
import { parseApiUrl } from './src/services/device/parseApiUrl';

const BACKGROUND_COLOR = '#FFF8E7';
const APPLICATION_ID = 'app.lidmark';
const ASYNC_STORAGE_SIZE_MB = 256;

const config: ExpoConfig = {
  name: 'Lidmark',
  slug: 'lidmark',
  scheme: 'lidmark',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  // Both settings are applied by expo-system-ui.
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Lidmark connects to the label printer in your kitchen.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // iPhone only: supportsTablet gives the iPad every orientation.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Lidmark uses the camera to scan labels and to add photos to records.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

/** AsyncStorage holds 6 MB on Android by default, less than the replica of a busy site. */
function withAsyncStorageSize(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

// A function, because Expo's CLI loads this module once, before it sets NODE_ENV for a release.
export default function buildConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';
  // A development build compiles without an address and receives one from Metro.
  const apiUrl = isRelease ? parseApiUrl(process.env.API_URL, { isRelease }) : process.env.API_URL;
  return withAsyncStorageSize({ ...config, extra: { apiUrl } });
}
