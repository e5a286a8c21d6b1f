import type { PhotoLibrary } from '@/services/photo-library';

interface FakePhotoLibrary extends PhotoLibrary {
  permission: 'granted' | 'denied';
  isFailing: boolean;
  readonly savedUris: string[];
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const fake: FakePhotoLibrary = {
    permission: 'granted',
    isFailing: false,
    savedUris: [],
    async saveImage(fileUri) {
      if (fake.permission === 'denied') {
        return 'denied';
      }
      if (fake.isFailing) {
        throw new Error('saveImage failed because isFailing is true');
      }
      fake.savedUris.push(fileUri);
      return 'saved';
    },
    /** Acts as a user who grants the permission there. */
    async openSettings() {
      fake.permission = 'granted';
    },
  };
  return fake;
}
