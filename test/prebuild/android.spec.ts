import { AndroidConfig, XML } from 'expo/config-plugins';

import { runPrebuild } from './run-prebuild';
import { androidPackage } from '../../identifiers.json';

const SOURCE_DIRECTORY = `app/src/main/java/${androidPackage.replaceAll('.', '/')}`;

const project = runPrebuild('android');
let manifest;
let application;

beforeAll(async () => {
  const manifestPath = project.getPath('app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
});

function listNames(elements) {
  return elements.map((element) => element.$['android:name']);
}

test('only the permissions that the app uses are requested', () => {
  const requestedPermissions = manifest['uses-permission'].filter(({ $ }) => !$['tools:node']);

  expect(listNames(requestedPermissions)).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.health.READ_WEIGHT',
    'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
    'android.permission.health.WRITE_EXERCISE',
  ]);
});

test.each([
  'android.permission.NFC',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'com.oculus.permission.EYE_TRACKING',
])('%s is removed from library manifests', (name) => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': name, 'tools:node': 'remove' },
  });
});

test('no hardware feature is required', () => {
  expect(manifest['uses-feature'].filter(({ $ }) => $['android:required'] !== 'false')).toEqual([]);
});

test('the queries cover both ARCore and web links', () => {
  expect(manifest.queries).toMatchObject([
    {
      package: [{ $: { 'android:name': 'com.google.ar.core' } }],
      intent: [{ data: [{ $: { 'android:scheme': 'https' } }] }],
    },
  ]);
});

test('no cloud key or endpoint is configured', () => {
  expect(listNames(application['meta-data']).join()).not.toMatch(/reactvision|API_KEY|iapkit/i);
});

test('system backup is disabled', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (channel) => {
  const path = project.getPath('app/src/main/res/xml/data_extraction_rules.xml');
  const { 'data-extraction-rules': rules } = await XML.readXMLAsync({ path });

  expect(rules[channel][0].exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
});

test.each([
  'AsyncStorage_db_size_in_MB=64',
  'android.minSdkVersion=26',
  'disableAudioapiFFmpeg=true',
  'disableAudioapiStaticExternalLibs=true',
  'reactNativeArchitectures=armeabi-v7a,arm64-v8a',
])('gradle.properties sets %s', (expectedLine) => {
  expect(project.readText('gradle.properties').split('\n')).toContain(expectedLine);
});

test('no foreground service is declared', () => {
  expect(application.service.filter(({ $ }) => $['android:foregroundServiceType'])).toEqual([]);
});

test('both widgets have a receiver', () => {
  expect(listNames(application.receiver)).toEqual([
    '.widget.TodaysFavorite',
    '.widget.TodaysWorkouts',
  ]);
});

test.each(['todaysfavorite', 'todaysworkouts'])('%s updates every 30 minutes', (name) => {
  expect(project.readText(`app/src/main/res/xml/widgetprovider_${name}.xml`)).toContain(
    'android:updatePeriodMillis="1800000"',
  );
});

describe('the Health Connect rationale', () => {
  test('has one activity on Android 13 and earlier', () => {
    const activities = application.activity.filter((activity) =>
      JSON.stringify(activity).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'),
    );

    expect(listNames(activities)).toEqual(['.HealthRationaleActivity']);
  });

  test('targets the same activity on Android 14 and later', () => {
    expect(application['activity-alias']).toMatchObject([
      { $: { 'android:targetActivity': '.HealthRationaleActivity' } },
    ]);
  });

  test('opens the privacy page', () => {
    expect(project.readText(`${SOURCE_DIRECTORY}/HealthRationaleActivity.kt`)).toContain(
      '"jugglingpatterns://privacy"',
    );
  });
});
