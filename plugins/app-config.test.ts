import config from '../app.config';

const viroIndex = config.plugins.findIndex((plugin) => plugin[0] === '@reactvision/react-viro');

test("Viro's options disable its cloud provider and telemetry and contain no API key", () => {
  expect(config.plugins[viroIndex][1]).toEqual({
    provider: 'none',
    telemetry: false,
    android: { xRMode: ['AR'] },
    ios: { cameraUsagePermission: expect.any(String) },
  });
});

test('the Viro corrections are listed immediately before Viro', () => {
  expect(config.plugins[viroIndex - 1]).toBe('./plugins/with-viro-corrections');
});

test("expo-iap's verification service has no API key", () => {
  expect(JSON.stringify(config)).not.toMatch(/iapkit/i);
});
