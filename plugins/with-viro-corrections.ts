import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const WRITE_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 10;

/** The app records no sound, although Viro declares a microphone purpose. */
function withoutMicrophone(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSMicrophoneUsageDescription;
    return mod;
  });
}

/** Viro requires camera hardware, which would hide the app from devices without it. */
function withOptionalCamera(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-feature'] ?? []) {
      if (attributes['android:name'] !== 'android.hardware.camera') continue;
      Object.assign(attributes, { 'android:required': 'false', 'tools:replace': 'required' });
    }
    return mod;
  });
}

/** Viro replaces `<queries>`, discarding the template's entry for web links. */
function withBrowserQuery(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.queries[0].intent = [
      {
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        category: [{ $: { 'android:name': 'android.intent.category.BROWSABLE' } }],
        data: [{ $: { 'android:scheme': 'https' } }],
      },
    ];
    return mod;
  });
}

async function waitUntilFileContains(filePath: string, expectedText: string): Promise<void> {
  const deadlineMs = Date.now() + WRITE_TIMEOUT_MS;
  while (!(await readFile(filePath, 'utf8')).includes(expectedText)) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${filePath} lacks "${expectedText}" after ${WRITE_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Viro edits the Podfile and MainApplication without awaiting its writes. They must finish before
 * the next plugin reads either file, or one plugin's edit overwrites the other's.
 */
function withCompletedWrites(config: ExpoConfig): ExpoConfig {
  const iosConfig = withDangerousMod(config, [
    'ios',
    async (mod) => {
      await waitUntilFileContains(join(mod.modRequest.platformProjectRoot, 'Podfile'), 'ViroKit');
      return mod;
    },
  ]);
  return withDangerousMod(iosConfig, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const filePath = AndroidConfig.Paths.getProjectFilePath(projectRoot, 'MainApplication');
      await waitUntilFileContains(filePath, 'ViroPlatform.AR');
      return mod;
    },
  ]);
}

/** Corrects the output of Viro's plugin, and must be listed immediately before it. */
export default function withViroCorrections(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    withoutMicrophone,
    withOptionalCamera,
    withBrowserQuery,
    withCompletedWrites,
  ]);
}
