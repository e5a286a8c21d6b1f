import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

/** Exports the entry in `projectDirectory` and returns the source paths of each platform's bundle. */
function exportBundles(projectDirectory, exportOptions = []) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'juggling-bundles-'));

  function readJson(relativePath) {
    return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  }

  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync(
      'npx',
      [
        'expo',
        'export',
        '--source-maps',
        '--output-dir',
        outputDirectory,
        ...platformOptions,
        ...exportOptions,
      ],
      {
        cwd: projectDirectory,
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    const { fileMetadata } = readJson('metadata.json');
    return Object.fromEntries(
      PLATFORMS.map((platform) => [
        platform,
        readJson(`${fileMetadata[platform].bundle}.map`).sources,
      ]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

describe('production entry', () => {
  let sourcesByPlatform;
  beforeAll(() => {
    sourcesByPlatform = exportBundles('.');
  });

  it.each(PLATFORMS)('bundles the real health adapter for %s', (platform) => {
    expect(sourcesByPlatform[platform]).toContain(`/src/adapters/health.${platform}.ts`);
  });

  it.each(PLATFORMS)('bundles no fake, test or development code for %s', (platform) => {
    const forbiddenSources = sourcesByPlatform[platform].filter((source) =>
      /^\/(dev|test)\/|\.test\.tsx?$/.test(source),
    );

    expect(forbiddenSources).toEqual([]);
  });
});

describe('development entry', () => {
  let sourcesByPlatform;
  beforeAll(() => {
    sourcesByPlatform = exportBundles('dev', ['--no-bytecode', '--no-minify']);
  });

  it.each(PLATFORMS)('bundles the fakes for %s', (platform) => {
    expect(sourcesByPlatform[platform]).toContainEqual(
      expect.stringContaining('/test/fakes/health.ts'),
    );
  });
});
