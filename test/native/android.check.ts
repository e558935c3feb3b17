import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { autolinking } from './expoCli';
import { scratchPrebuild } from './scratchPrebuild';

/** What the Maven libraries merge in. Only Gradle can fetch their manifests, so they are listed here. */
const MAVEN_PERMISSIONS = {
  'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  'androidx.work:work-runtime': [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
  'com.android.billingclient:billing': ['com.android.vending.BILLING', 'ACCESS_NETWORK_STATE', 'INTERNET'],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'com.google.android.c2dm.permission.RECEIVE',
    'INTERNET',
    'WAKE_LOCK',
  ],
};

const main = join(scratchPrebuild('android'), 'app/src/main');
const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
let manifest, application;

beforeAll(async () => {
  manifest = await readManifest(join(main, 'AndroidManifest.xml'));
  [application] = manifest.application;
});

async function librariesPermissions() {
  const folders = [
    ...autolinking('resolve', 'android').modules.flatMap(({ projects }) => projects),
    ...Object.values(autolinking('react-native-config', 'android').dependencies).map(
      (library) => library.platforms.android,
    ),
  ].map(({ sourceDir }) => sourceDir);
  const each = (file) => folders.map((folder) => join(folder, file)).filter(existsSync);

  const manifests = await Promise.all(each('src/main/AndroidManifest.xml').map(readManifest));
  const gradle = [...each('build.gradle'), ...each('build.gradle.kts')]
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  return [
    ...manifests.flatMap((library) => library['uses-permission'] ?? []).map(nameOf),
    ...Object.entries(MAVEN_PERMISSIONS).flatMap(([artifact, names]) =>
      gradle.includes(artifact) ? names : [],
    ),
  ];
}

it("holds only the permissions it uses, once the libraries' manifests are merged in", async () => {
  const own = manifest['uses-permission'];
  const merged = new Set([...own.map(nameOf), ...(await librariesPermissions())]);
  for (const entry of own) if (entry.$['tools:node'] === 'remove') merged.delete(nameOf(entry));
  expect([...merged].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

it('may set exact alarms on Android 12 and on every later version', () => {
  const exact = manifest['uses-permission'].filter((entry) => nameOf(entry).endsWith('EXACT_ALARM'));
  expect(exact.map((entry) => [nameOf(entry), entry.$['android:maxSdkVersion']])).toEqual([
    ['SCHEDULE_EXACT_ALARM', '32'],
    ['USE_EXACT_ALARM', undefined],
  ]);
});

it('keeps its data out of backups and transfers', async () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = await XML.readXMLAsync({ path: join(main, 'res/xml/data_extraction_rules.xml') });
  const stores = ['file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } }));
  const nothing = [{ exclude: expect.arrayContaining(stores) }];
  expect(rules['data-extraction-rules']).toEqual({ 'cloud-backup': nothing, 'device-transfer': nothing });
});

it.each(['UvSmall', 'UvMedium'])('has a receiver for the %s widget', (widget) => {
  const receiver = application.receiver.find((entry) => nameOf(entry) === `.widget.${widget}`);
  expect(receiver['intent-filter'][0].action.map(nameOf)).toContain(
    'android.appwidget.action.APPWIDGET_UPDATE',
  );
  expect(existsSync(join(main, `java/app/noonglass/widget/${widget}.java`))).toBe(true);
});

it('has its link scheme, a themed icon and a notification icon', () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toContain('noonglass');
  expect(readFileSync(join(main, 'res/mipmap-anydpi-v26/ic_launcher.xml'), 'utf8')).toContain('<monochrome');
  expect(application['meta-data'].map(nameOf)).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});
