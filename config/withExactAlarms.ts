import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const EXACT_ALARMS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // Android 12 has only this one. `android.permissions` in the app config cannot set a last version.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these, expo-notifications quietly sets alarms that Android may delay by an hour. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission']?.filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...(others ?? []), ...EXACT_ALARMS.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
