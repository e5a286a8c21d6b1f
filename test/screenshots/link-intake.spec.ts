import { createLinkIntakeHref } from '@/components/link-intake-href';

import { captureScreenshot, expect, openApp, test } from '../browser/fixture';

const LINKS_BY_STATE = {
  valid: 'jugglingpatterns://pattern?v=1&notation=441&name=Tower&bpm=180&traceOn=true',
  locked: 'jugglingpatterns://pattern?v=1&notation=db97531&objectType=ring',
  'juggling-lab': 'https://jugglinglab.org/anim?pattern=3;title=Mills%20Mess;hands=(-25)(2.5).',
  declined: 'https://jugglinglab.org/anim?5B',
  invalid: 'jugglingpatterns://pattern?v=1&notation=432',
};

for (const [state, link] of Object.entries(LINKS_BY_STATE)) {
  test(`${state} link`, { tag: state === 'valid' ? ['@tablet'] : [] }, async ({ page }) => {
    await openApp(page, { path: createLinkIntakeHref(link) });
    await expect(page.getByRole('heading', { name: 'Shared pattern' })).toBeVisible();
    await captureScreenshot(page, `link-${state}`);
  });
}
