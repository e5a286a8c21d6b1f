import type { SystemShare } from '@/services/system-share';

/** Stands in for the system share sheet: text opens in a prompt, and a file is downloaded. */
export function createBrowserSystemShare(): SystemShare {
  return {
    async shareText(text) {
      window.prompt('A phone opens its share sheet with this message:', text);
    },
    async shareFile(fileUri) {
      const [href, download] = fileUri.split('#');
      Object.assign(document.createElement('a'), { href, download }).click();
    },
  };
}
