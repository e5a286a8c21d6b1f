import type { SystemShare } from '@/services/system-share';

interface FakeSystemShare extends SystemShare {
  isFailing: boolean;
  readonly sharedTexts: string[];
  readonly sharedFiles: { fileUri: string; mimeType: string }[];
}

export function createFakeSystemShare(): FakeSystemShare {
  const fake: FakeSystemShare = {
    isFailing: false,
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      throwIfFailing();
      fake.sharedTexts.push(text);
    },
    async shareFile(fileUri, mimeType) {
      throwIfFailing();
      fake.sharedFiles.push({ fileUri, mimeType });
    },
  };

  function throwIfFailing(): void {
    if (fake.isFailing) {
      throw new Error('Sharing failed because isFailing is true');
    }
  }

  return fake;
}
