import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const COPIED_PATHS = ['app.config.ts', 'assets', 'identifiers.json', 'package.json', 'plugins'];

/** Generates one native project in a temporary copy before the calling file's tests. */
export function runPrebuild(platform, environment = {}) {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'prebuild-'));

  beforeAll(() => {
    for (const path of COPIED_PATHS) {
      cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
      {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
        stdio: 'pipe',
      },
    );
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  function getPath(relativePath) {
    return join(projectDirectory, platform, relativePath);
  }
  return { getPath, readText: (relativePath) => readFileSync(getPath(relativePath), 'utf8') };
}
