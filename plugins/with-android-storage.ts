import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB cannot hold the contents of a 20 MB backup file. */
const DATABASE_SIZE_MB = 64;

const EXCLUSIONS_XML = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS_XML}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS_XML}
  </device-transfer>
</data-extraction-rules>
`;

function withDatabaseSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });
}

/** From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer. */
function withExtractionRules(config: ExpoConfig): ExpoConfig {
  const manifestConfig = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    async (mod) => {
      const outputDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(join(outputDirectory, 'data_extraction_rules.xml'), EXTRACTION_RULES_XML);
      return mod;
    },
  ]);
}

/** Raises the storage limit and keeps stored data on the device. */
export default function withAndroidStorage(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withDatabaseSize, withExtractionRules]);
}
