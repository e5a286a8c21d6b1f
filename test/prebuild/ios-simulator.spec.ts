import { runPrebuild } from './run-prebuild';

const project = runPrebuild('ios', { JUGGLING_OMIT_AR: '1' });

test('a build without AR links no Viro pod', () => {
  expect(project.readText('Podfile')).not.toContain('Viro');
});

test('a build without AR excludes no simulator architecture', () => {
  expect(project.readText('JugglingPatterns.xcodeproj/project.pbxproj')).not.toContain(
    'EXCLUDED_ARCHS',
  );
});
