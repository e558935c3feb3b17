// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BLOCKED_PERMISSIONS } from './config/blockedPermissions';
import widgetPlugins from './config/widgets.json';
import { description, version } from './package.json';
import { charcoal, ivory } from './src/constants/palettes';

const APP_ID = 'app.noonglass';
const art = (name: string): string => `./assets/brand/${name}.png`;

const config: ExpoConfig = {
  name: 'Noonglass',
  slug: 'noonglass',
  scheme: 'noonglass',
  description,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: art('icon'),
  primaryColor: ivory.accent,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${APP_ID}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        // The app's own preferences, and those it shares with its widgets.
        UserDefaults: ['CA92.1', '1C8F.1'],
        // Files in the app's own container.
        FileTimestamp: ['C617.1'],
        // Timers.
        SystemBootTime: ['35F9.1'],
        // Checking for room before writing.
        DiskSpace: ['E174.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: art('adaptive-foreground'),
      backgroundImage: art('adaptive-background'),
      monochromeImage: art('adaptive-monochrome'),
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  web: { output: 'single', favicon: art('favicon') },
  plugins: [
    './config/withoutUnusedCapabilities.ts',
    './config/withoutAndroidBackup.ts',
    './config/withExactAlarms.ts',
    'expo-router',
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Noonglass uses your approximate location to work out the UV where you are. It never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: art('notification'), color: ivory.champagne }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: art('splash-light'),
        imageWidth: 180,
        backgroundColor: ivory.page,
        dark: { image: art('splash-dark'), backgroundColor: charcoal.page },
      },
    ],
    ...(widgetPlugins as [name: string, options: object][]),
  ],
};

export default config;
