import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';
import { scratchPrebuild } from './scratchPrebuild';

const project = scratchPrebuild('ios');
const read = (file) => (plist.default ?? plist).parse(readFileSync(join(project, file), 'utf8'));
const info = () => read('Noonglass/Info.plist');
const xcode = () => IOSConfig.XcodeUtils.getPbxproj(dirname(project));
const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.noonglass'] };

it('asks only for approximate location while in use, and says why', () => {
  const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('the UV where you are'),
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(info().NSLocationDefaultAccuracyReduced).toBe(true);
});

it("strips the dev launcher's local network request from a release", () => {
  const phases = xcode()
    .pbxTargetByName('Noonglass')
    .buildPhases.map(({ comment }) => comment);
  expect(phases).toContain('[Expo Dev Launcher] Strip Local Network Keys for Release');
});

it('is entitled to time-sensitive alerts and the app group, and not to push', () => {
  expect(read('Noonglass/Noonglass.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
    ...APP_GROUP,
  });
});

it('runs in the background only for the refresh task', () => {
  expect(info()).toMatchObject({
    UIBackgroundModes: ['processing'],
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

it('declares no tracking, no collected data, and preferences shared with its widgets', () => {
  expect(read('Noonglass/PrivacyInfo.xcprivacy')).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: expect.arrayContaining([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ]),
  });
});

it('has a widget target in the same app group, and live activities', () => {
  expect(xcode().pbxTargetByName('ExpoWidgetsTarget').productType).toContain('app-extension');
  expect(read('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(APP_GROUP);
  expect(read('ExpoWidgetsTarget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
  expect(info()).toMatchObject({
    NSSupportsLiveActivities: true,
    ExpoWidgetsAppGroupIdentifier: 'group.app.noonglass',
  });
});

it('has its own name and link scheme, and follows the system appearance', () => {
  expect(info()).toMatchObject({ CFBundleDisplayName: 'Noonglass', UIUserInterfaceStyle: 'Automatic' });
  expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['noonglass', 'app.noonglass']);
});
