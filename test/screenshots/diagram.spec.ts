import { animatePattern } from '../browser/controls';
import { captureScreenshot, openApp, test } from '../browser/fixture';

async function openDiagram(page, notation) {
  await openApp(page);
  await animatePattern(page, notation);
  await page.getByRole('switch', { name: 'Diagram' }).click();
}

async function captureViews(page, prefix) {
  await captureScreenshot(page, `${prefix}-ladder`);
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Swap throws' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreenshot(page, `${prefix}-swap`);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await captureScreenshot(page, `${prefix}-details`);
  await page.getByRole('radio', { name: 'Practice' }).click();
  await captureScreenshot(page, `${prefix}-practice`);
}

test('vanilla diagram', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openDiagram(page, '531');
  await captureViews(page, 'diagram-vanilla');
});

test('synchronous diagram', async ({ page }) => {
  await openDiagram(page, '(4,2x)*');
  await captureViews(page, 'diagram-sync');
});

test('multiplex diagram', async ({ page }) => {
  await openDiagram(page, '[54][22]2');
  await captureViews(page, 'diagram-multiplex');
});

test('excited pattern and a completed swap', async ({ page }) => {
  await openDiagram(page, '50505');
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await captureScreenshot(page, 'diagram-excited-details');

  await page.getByRole('radio', { name: 'Ladder' }).click();
  await page.getByRole('button', { name: 'Swap throws' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreenshot(page, 'diagram-swapped');
});
