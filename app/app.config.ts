import type { ExpoConfig } from 'expo/config';

const LAUNCH_COLOUR = '#02492B';
const appId = process.env.FIELD_SERVICE_APP_ID ?? 'com.example.fieldservice';
const androidMapKey = process.env.FIELD_SERVICE_ANDROID_MAP_KEY;

const CAMERA_REASON = 'The camera takes photos of your work and attaches them to the job.';
const PHOTOS_REASON = 'Photos that you choose are attached to the job.';
const NETWORK_REASON = "Your work is sent to your store's server, which may be on this network.";
const LOCATION_REASON =
  'While tracking is on, your position is shared with your dispatcher so that they can find the nearest engineer.';
const BACKGROUND_LOCATION_REASON =
  'While tracking is on, your position is shared with your dispatcher, also when the app is closed or the phone is locked.';

const config: ExpoConfig = {
  name: 'Field Service',
  slug: 'field-service-retail',
  scheme: 'fieldservice',
  version: '0.2.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, infoPlist: { NSLocalNetworkUsageDescription: NETWORK_REASON } },
  android: {
    package: appId,
    // A restored backup would bring back a queue without the keys that sign it in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: LAUNCH_COLOUR,
    },
    // For the notice that is shown while tracking is on.
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Asked for by Expo's template or by a library, for features that this app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // Memoises every component, so that a save draws only what it changed.
  experiments: { reactCompiler: true },
  extra: {
    serverAddress: process.env.FIELD_SERVICE_SERVER ?? '',
    hasAndroidMapKey: Boolean(androidMapKey),
  },
  plugins: [
    // An app built with the iOS 27 SDK does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withIosLaunch',
    './plugins/withoutBarcodeDownload',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: LAUNCH_COLOUR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Android's prebuilt library ignores this, so package.json has it built from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
        locationAlwaysPermission: false,
        // Never asked for. The App Store refuses a build without it, as the library holds the code.
        motionUsagePermission: 'This app does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    'expo-background-fetch',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
};

export default config;
