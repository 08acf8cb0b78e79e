const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { getMainApplicationOrThrow, removeMetaDataItemFromMainApplication } = AndroidConfig.Manifest;
const ENTRY = 'com.google.mlkit.vision.DEPENDENCIES';

/** expo-camera's manifest has Google Play fetch its barcode scanner, even when the scanner is off. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    removeMetaDataItemFromMainApplication(application, ENTRY);
    (application['meta-data'] ??= []).push({
      $: { 'android:name': ENTRY, 'tools:node': 'remove' },
    });
    return mod;
  });
