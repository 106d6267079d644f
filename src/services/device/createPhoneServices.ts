import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { createHttpApi } from '../api/httpApi';
import type { AppServices } from '../AppServices';
import { createPhonePrinter } from '../printer/phonePrinter';
import { phoneSecureStorage, phoneStorage } from '../storage/phoneStorage';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { parseApiUrl } from './parseApiUrl';
import { phoneCamera } from './phoneCamera';
import { phoneFilePicker, phoneFileSharing } from './phoneFiles';
import { phonePhotoFiles } from './phonePhotoFiles';
import {
  createPhoneNetworkMonitor,
  phoneHaptics,
  phoneLifecycle,
  phoneScreenWakeLock,
  phoneSystemSettings,
} from './phoneSystem';

export function createPhoneServices(): AppServices {
  const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { isRelease: !__DEV__ });
  return {
    api: createHttpApi(apiUrl),
    printer: createPhonePrinter(),
    storage: phoneStorage,
    secureStorage: phoneSecureStorage,
    network: createPhoneNetworkMonitor(),
    lifecycle: phoneLifecycle,
    fileSharing: phoneFileSharing,
    filePicker: phoneFilePicker,
    photoFiles: phonePhotoFiles,
    haptics: phoneHaptics,
    systemSettings: phoneSystemSettings,
    screenWakeLock: phoneScreenWakeLock,
    camera: phoneCamera,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    // Not expo-crypto's getRandomBytes, which can fall back to Math.random in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    getCurrentTime: Date.now,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
