import plist from '@expo/plist';

import { runPrebuild } from './run-prebuild';
import { iosBundleIdentifier } from '../../identifiers.json';

const APP_GROUPS = { 'com.apple.security.application-groups': [`group.${iosBundleIdentifier}`] };

const project = runPrebuild('ios');

function readPlist(relativePath) {
  return plist.parse(project.readText(relativePath));
}

test('only the camera, health and add-only photo permissions are declared', () => {
  const keys = Object.keys(readPlist('JugglingPatterns/Info.plist'));

  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('no permission has the default text of a library', () => {
  expect(project.readText('JugglingPatterns/Info.plist')).not.toMatch(/Allow \$|wants to/);
});

test.each(['UIBackgroundModes', 'RVApiKey', 'RVProjectId', 'RVEndpoint', 'GARAPIKey'])(
  'Info.plist has no %s',
  (key) => {
    expect(readPlist('JugglingPatterns/Info.plist')).not.toHaveProperty(key);
  },
);

test('the app uses the scene life cycle, which the iOS 27 SDK requires', () => {
  expect(readPlist('JugglingPatterns/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
});

test('the link scheme is registered', () => {
  const [urlType] = readPlist('JugglingPatterns/Info.plist').CFBundleURLTypes;

  expect(urlType.CFBundleURLSchemes).toContain('jugglingpatterns');
});

test('the entitlements are HealthKit and the app group, without push notifications', () => {
  expect(readPlist('JugglingPatterns/JugglingPatterns.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    ...APP_GROUPS,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('JugglingPatterns/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the Xcode project has the widget extension', () => {
  expect(project.readText('JugglingPatterns.xcodeproj/project.pbxproj')).toContain(
    `PRODUCT_BUNDLE_IDENTIFIER = "${iosBundleIdentifier}.widgets"`,
  );
});

test('the widget extension shares the app group', () => {
  expect(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(APP_GROUPS);
});

test.each(['TodaysFavorite', 'TodaysWorkouts'])('%s supports home and lock screens', (name) => {
  expect(project.readText(`ExpoWidgetsTarget/${name}.swift`)).toContain(
    '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
  );
});

test.each([
  "pod 'ViroKit'",
  'target "ExpoWidgetsTarget"',
  "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
  "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
])('the Podfile contains %s', (expectedLine) => {
  expect(project.readText('Podfile')).toContain(expectedLine);
});
