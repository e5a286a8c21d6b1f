import { createLinkIntakeHref } from '@/components/link-intake-href';

const PATTERN_LINK_PREFIX = /^jugglingpatterns:\/*pattern\b/i;

/** Receives each URL that the system opens the app with, before the router parses it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return PATTERN_LINK_PREFIX.test(path) ? createLinkIntakeHref(path) : path;
}
