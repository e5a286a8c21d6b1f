import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const CLASS_NAME = 'HealthRationaleActivity';

/** Android 13 and earlier send this action. */
const RATIONALE_ACTIVITY = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true' as const,
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later require an alias that only the system can start. */
const PERMISSION_USAGE_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function createActivitySource({ android, scheme }: ExpoConfig): string {
  return `package ${android?.package}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val privacyUri = Uri.parse("${scheme}://privacy")
    startActivity(Intent(Intent.ACTION_VIEW, privacyUri, this, MainActivity::class.java))
    finish()
  }
}
`;
}

/** Replaces the element of the same name, so that a repeated prebuild adds no duplicate. */
function upsertElement<Element extends { $?: { 'android:name': string } }>(
  elements: Element[] = [],
  newElement: Element,
): Element[] {
  const name = newElement.$?.['android:name'];
  return [...elements.filter((element) => element.$?.['android:name'] !== name), newElement];
}

function withActivityDeclaration(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const aliases = application['activity-alias'];
    application.activity = upsertElement(application.activity, RATIONALE_ACTIVITY);
    application['activity-alias'] = upsertElement(aliases, PERMISSION_USAGE_ALIAS);
    return mod;
  });
}

function withActivitySource(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const mainActivityPath = AndroidConfig.Paths.getProjectFilePath(projectRoot, 'MainActivity');
      const outputPath = join(dirname(mainActivityPath), `${CLASS_NAME}.kt`);
      await writeFile(outputPath, createActivitySource(mod));
      return mod;
    },
  ]);
}

/**
 * Opens the privacy page from Health Connect's permission screen. This replaces the plugin of
 * react-native-health-connect, which sends both intents to the app's first screen.
 */
export default function withHealthConnectRationale(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withActivityDeclaration, withActivitySource]);
}
