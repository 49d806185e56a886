// Generates the Android and iOS projects and bundles, and checks what the app would ask of a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inRoot, readJson, run, scratchFolder } from './run.mjs';

/** docs/phones.md says what each is for. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
const MAPS_KEY = 'a-maps-key';

const fromApp = createRequire(inRoot('mobile/package.json'));
const fromExpo = createRequire(fromApp.resolve('expo/package.json'));

/** Works on a copy, so that projects which a developer has generated and signed are left alone. */
async function prebuild() {
  const copy = scratchFolder('prebuild');
  const app = path.join(copy, 'mobile');
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'assets'])
    cpSync(inRoot('mobile', name), path.join(app, name), { recursive: true });
  for (const name of ['node_modules', 'mobile/node_modules'].filter((each) => existsSync(inRoot(each))))
    symlinkSync(inRoot(name), path.join(copy, name), 'junction');
  await run('expo', ['prebuild', '--no-install'], {
    cwd: app,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_URL: '', GOOGLE_MAPS_API_KEY: MAPS_KEY },
  });
  assert.deepEqual(readJson(path.join(app, 'package.json')), readJson(inRoot('mobile/package.json')));
  return app;
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const autolinking = fromExpo.resolve('expo-modules-autolinking/bin/expo-modules-autolinking');
  const ask = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [autolinking, command, '--platform', 'android', '--json'], {
        cwd: inRoot('mobile'),
      }),
    );
  const folders = [
    ...ask('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(ask('react-native-config').dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return folders.map((folder) => path.join(folder, 'src/main/AndroidManifest.xml')).filter((file) => existsSync(file));
}

async function checkAndroid(app) {
  const { XML } = fromExpo('@expo/config-plugins');
  const files = [path.join(app, 'android/app/src/main/AndroidManifest.xml'), ...libraryManifests()];
  const manifests = await Promise.all(files.map(async (file) => (await XML.readXMLAsync({ path: file })).manifest));
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const asked = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);

  const [application] = manifests[0].application;
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  const key = application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
  assert.equal(key?.$['android:value'], MAPS_KEY);
}

function checkIos(app) {
  const plist = fromExpo('@expo/plist').default;
  const read = (name) => plist.parse(readFileSync(path.join(app, 'ios/FieldOps', name), 'utf8'));
  const info = read('Info.plist');
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    IOS_PERMISSIONS,
  );
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(info.GMSApiKey, MAPS_KEY);
  assert.deepEqual(Object.keys(read('FieldOps.entitlements')), []);
}

export async function checkPhones() {
  const app = await prebuild();
  await checkAndroid(app);
  checkIos(app);
  // The bundles catch imports that only the web accepts. Hermes has no compiler for Linux on Arm.
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  await run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', '../dist/native'], {
    cwd: inRoot('mobile'),
    env: { EXPO_OFFLINE: '1' },
  });
}
