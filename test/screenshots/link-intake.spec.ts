import { createLinkIntakeHref } from '@/components/link-intake-href';

import { captureScreenshot, expect, openApp, test } from '../browser/fixture';

const VALID_LINK = 'jugglingpatterns://pattern?v=1&notation=441&name=Tower&bpm=180&traceOn=true';
const LINKS_BY_STATE = {
  locked: 'jugglingpatterns://pattern?v=1&notation=db97531&objectType=ring',
  'juggling-lab': 'https://jugglinglab.org/anim?pattern=3;title=Mills%20Mess;hands=(-25)(2.5).',
  declined: 'https://jugglinglab.org/anim?5B',
  invalid: 'jugglingpatterns://pattern?v=1&notation=432',
};

test('valid link', { tag: ['@tablet'] }, async ({ page }) => {
  await openApp(page, { path: createLinkIntakeHref(VALID_LINK) });
  await expect(page.getByRole('heading', { name: 'Tower' })).toBeVisible();
  await captureScreenshot(page, 'link-valid');

  await page.getByRole('button', { name: 'Add to Favourites' }).click();
  await captureScreenshot(page, 'link-added');
});

for (const [state, link] of Object.entries(LINKS_BY_STATE)) {
  test(`${state} link`, async ({ page }) => {
    await openApp(page, { path: createLinkIntakeHref(link) });
    await expect(page.getByRole('heading', { name: 'Shared pattern' })).toBeVisible();
    await captureScreenshot(page, `link-${state}`);
  });
}
