import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSystemShare } from './system-share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text in the message field', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await createSystemShare().shareText('441');

  expect(shareSpy).toHaveBeenLastCalledWith({ message: '441' });
});

test('resolves when the user dismisses the sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(createSystemShare().shareText('441')).resolves.toBeUndefined();
});

test('rejects when the sheet for text cannot be shown', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(createSystemShare().shareText('441')).rejects.toThrow('Failed to open share dialog');
});

test('shares a file with its MIME type', async () => {
  jest.mocked(shareAsync).mockResolvedValue();

  await createSystemShare().shareFile('file:///cache/441.gif', 'image/gif');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/441.gif', { mimeType: 'image/gif' });
});

test('rejects when the sheet for a file cannot be shown', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

  await expect(createSystemShare().shareFile('file:///cache/441.gif', 'image/gif')).rejects.toThrow(
    'Failed to share the file',
  );
});
