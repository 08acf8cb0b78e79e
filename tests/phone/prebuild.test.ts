import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const root = join(import.meta.dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (...path) => readFileSync(join(...path), 'utf8');
const androidManifest = () => read(project, 'android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read(project, 'ios/FieldService/Info.plist');
const appDelegate = () => read(project, 'ios/FieldService/AppDelegate.swift');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, 'app', name), join(project, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        FIELD_SERVICE_ANDROID_MAP_KEY: 'map-key',
      },
      stdio: 'pipe',
    },
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test("Android asks for just the permissions that the app uses, its libraries' included", () => {
  const { dependencies } = JSON.parse(read(project, 'package.json'));
  const libraryManifests = Object.keys(dependencies)
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => read(path));
  const tags = [androidManifest(), ...libraryManifests].join().match(/<uses-permission[^>]+>/g);
  const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test('Android keeps the data out of backups, refuses plain HTTP, and is given the map key', () => {
  expect(androidManifest()).toContain('android:allowBackup="false"');
  expect(androidManifest()).not.toContain('usesCleartextTraffic');
  expect(androidManifest()).toContain('"com.google.android.geo.API_KEY" android:value="map-key"');
});

test('iOS explains each permission in the words of the job, and has no others', () => {
  const reasons = infoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g);
  expect(Object.fromEntries([...reasons].map(([, key, reason]) => [key, reason]))).toEqual({
    Camera: expect.stringContaining('photos of your work'),
    Motion: expect.stringContaining('does not read'),
    PhotoLibrary: expect.stringContaining('attached to the job'),
    LocationWhenInUse: expect.stringContaining('shared with your dispatcher'),
    LocationAlwaysAndWhenInUse: expect.stringContaining('also when the app is closed'),
    LocalNetwork: expect.stringContaining("store's server"),
  });
});

test('iOS runs in the background for sync and tracking alone', () => {
  const [, modes] = infoPlist().match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
  expect(modes.match(/(?<=<string>)\w+/g).sort()).toEqual(['fetch', 'location']);
});

test('iOS uses scenes, and starts JavaScript also when it is launched with none', () => {
  expect(infoPlist()).toContain('<string>EXExpoAppSceneDelegate</string>');
  expect(appDelegate()).not.toContain('startReactNative');
  expect(appDelegate()).toMatch(/let factory = .*initializeReactHost.*return super/s);
});

test('iOS keeps the folders of the databases and the images out of backups', () => {
  const [, databases] = read(root, 'node_modules/expo-sqlite/ios/SQLiteModule.swift').match(
    /documentDirectory\?\.appendingPathComponent\("(\w+)"/,
  );
  const [, images] = read(root, 'app/src/platform/files.ts').match(/Paths\.document, '(\w+)'/);
  expect(appDelegate()).toContain(`for name in ["${databases}", "${images}"]`);
  expect(appDelegate()).toContain('isExcludedFromBackup = true');
});

test("the camera leaves out its vendor's barcode kit", () => {
  const autolinking = join(root, 'node_modules/expo/bin/autolinking');
  const command = [autolinking, 'resolve', '--platform', 'android', '--json'];
  const linked = JSON.parse(execFileSync(process.execPath, command, { cwd: project }));
  expect(linked.configuration.buildFromSource).toEqual(['expo-camera']);
  expect(androidManifest()).toContain('"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"');
  expect(read(project, 'android/gradle.properties')).toContain(
    'expo.camera.barcode-scanner-enabled=false',
  );
  expect(JSON.parse(read(project, 'ios/Podfile.properties.json'))).toMatchObject({
    'expo.camera.barcode-scanner-enabled': 'false',
  });
});

test('the date picker is patched for the new architecture', () => {
  const { codegenConfig } = JSON.parse(
    read(root, 'node_modules/react-native-date-picker/package.json'),
  );
  expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
});
