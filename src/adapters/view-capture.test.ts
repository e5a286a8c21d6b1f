import { captureRef } from 'react-native-view-shot';

import { createViewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: null };

test('adds the file scheme to the path that iOS resolves', async () => {
  jest.mocked(captureRef).mockResolvedValue('/private/tmp/ReactNative/1.png');

  await expect(createViewCapture().captureView(VIEW_REF)).resolves.toBe(
    'file:///private/tmp/ReactNative/1.png',
  );
});

test('keeps the URI that Android resolves', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///data/cache/1.png');

  await expect(createViewCapture().captureView(VIEW_REF)).resolves.toBe('file:///data/cache/1.png');
});

test('rejects when the view cannot be captured', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 4'));

  await expect(createViewCapture().captureView(VIEW_REF)).rejects.toThrow('No view found');
});
