// Lets this file load TypeScript modules.
require('tsx/cjs');

const path = require('node:path');

const { APP_SCHEME } = require('./core/widget/widgetUrls.ts');
const { version } = require('./package.json');
const createWidgetPlugins = require('./scripts/appConfig/createWidgetPlugins');
const getWidgetStrings = require('./scripts/appConfig/getWidgetStrings');
const mapNativeLocales = require('./scripts/appConfig/mapNativeLocales');
const withWatchStrings = require('./scripts/appConfig/withWatchStrings');
const { PALETTE } = require('./src/shared/theme/palette.ts');

const APPLICATION_ID = 'app.pennyglass';
const FONT_FACES = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };

// Paths are absolute because dev/app.config.js re-exports this config from another directory.
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

const fontDefinitions = Object.entries(FONT_FACES).map(([weight, face]) => ({
  path: require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`),
  weight: Number(weight),
}));

const locales = mapNativeLocales((language) => {
  const { permissions } = require(`./src/shared/i18n/locales/${language}.json`);
  const ios = {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
  };
  return { ios, android: getWidgetStrings(language) };
});

const {
  NSCameraUsageDescription: cameraPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = locales.en.ios;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pennyglass',
  slug: 'pennyglass',
  scheme: APP_SCHEME,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: PALETTE.light.brand,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-background-task',
    ...createWidgetPlugins(APPLICATION_ID),
    '@bacons/apple-targets',
    withWatchStrings,
    // On an Arabic or Hebrew phone, Android would otherwise mirror the English screens.
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map((definition) => definition.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions }] },
      },
    ],
    [
      'expo-splash-screen',
      { image: resolveAsset('splash.png'), imageWidth: 200, backgroundColor: PALETTE.light.brand },
    ],
  ],
};
