import { expect } from './fixture';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 30;

/** Presses the centre of `locator` and moves the pointer. End the drag with `page.mouse.up()`. */
export async function dragWithoutRelease(locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const page = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await page.mouse.move(x + width / 2 + deltaX * fraction, y + height / 2 + deltaY * fraction);
    await page.waitForTimeout(STEP_DURATION_MS);
  }
}

/** Waits until a sheet has slid in far enough to show all of its button `name`. */
export async function waitForSheetButton(page, name) {
  await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
}
