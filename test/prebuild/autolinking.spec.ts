import { execFileSync } from 'node:child_process';

function listLinkedPackages(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '--platform', platform],
    { encoding: 'utf8' },
  );
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

test('iOS links expo-widgets', () => {
  expect(listLinkedPackages('ios')).toContain('expo-widgets');
});

test('Android omits expo-widgets, whose WorkManager classes would be duplicates', () => {
  expect(listLinkedPackages('android')).not.toContain('expo-widgets');
});
