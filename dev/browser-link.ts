import { redirectSystemPath } from '@/features/link-intake/redirect-system-path';

/**
 * The router skips `+native-intent` in a browser. This applies it to the address, so that
 * `/pattern?v=1&notation=531` opens as the link of the same path does on a phone.
 */
export function redirectBrowserLink(): void {
  const { pathname, search } = window.location;
  if (pathname !== '/pattern' || search.startsWith('?text=')) return;
  const path = redirectSystemPath({ path: `jugglingpatterns:/${pathname}${search}` });
  // The router has already read the address, so the page must load again.
  window.location.replace(path);
}
