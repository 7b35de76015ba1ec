// Expo's configuration. API_URL is the address of the Beadlark server that a build talks to.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from './core/text/languages.js';
import { BRAND } from './src/theme/themes.js';

// Whole paths, because dev/ reuses this file from another folder.
const file = (path) => join(import.meta.dirname, path);
const readJson = (path) => JSON.parse(readFileSync(file(path), 'utf8'));
const systemTexts = (language) => readJson(`src/locales/${language}/system.json`);

function nativeLocale(language) {
  const { name, camera, photos, bluetooth } = systemTexts(language);
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSPhotoLibraryAddUsageDescription: photos,
      NSBluetoothAlwaysUsageDescription: bluetooth,
    },
    android: { app_name: name },
  };
}

const english = systemTexts('en');

export default {
  name: 'Beadlark',
  slug: 'beadlark',
  scheme: 'beadlark',
  version: readJson('package.json').version,
  icon: file('assets/icon.png'),
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, nativeLocale(language)])),
  ios: {
    bundleIdentifier: 'app.beadlark',
    supportsTablet: true,
    // The share sheet's "Save Image" crashes an app that lacks this text.
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSPhotoLibraryAddUsageDescription: english.photos,
    },
  },
  android: {
    package: 'app.beadlark',
    adaptiveIcon: {
      foregroundImage: file('assets/adaptive-icon.png'),
      monochromeImage: file('assets/adaptive-icon.png'),
      backgroundColor: BRAND.tile,
    },
  },
  plugins: [
    // iOS 27 ends an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: file('assets/logo.png'), imageWidth: 128, backgroundColor: BRAND.gradient[1] },
    ],
    [
      'expo-camera',
      { cameraPermission: english.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.camera,
        photosPermission: english.photos,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: english.bluetooth },
    ],
    file('plugins/withAlipay.js'),
    file('plugins/withLargerStorage.js'),
  ],
  extra: { apiUrl: process.env.API_URL },
};
