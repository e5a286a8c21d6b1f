import { animatePattern, pressControl } from './controls';
import { expect, openApp } from './fixture';

/** The height of each surface of the drawn room in the window, as a fraction from the top. */
const SURFACE_Y_RATIOS = { table: 0.36, floor: 0.66 };

const TAP_TIMEOUT_MS = 2000;
const PINCH_STEP_COUNT = 8;
const PINCH_START_DISTANCE = 30;

export async function openAr(page, notation, options) {
  await openApp(page, options);
  await animatePattern(page, notation);
  await pressControl(page, 'View in AR');
}

export async function placeJuggler(page, surfaceName) {
  const { width, height } = page.viewportSize();
  const moveButton = page.getByRole('button', { name: 'Move the juggler' });
  await expect(page.getByText('Tap to place the juggler')).toBeVisible();
  // After Move, a tap misses the surface until the room's camera has returned.
  await expect(async () => {
    await page.mouse.click(width / 2, height * SURFACE_Y_RATIOS[surfaceName]);
    await expect(moveButton).toBeVisible({ timeout: TAP_TIMEOUT_MS });
  }).toPass();
}

/** Spreads two fingers in the middle of the window. */
export async function pinchOut(page, scale) {
  const { width, height } = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const distance = PINCH_START_DISTANCE * (1 + ((scale - 1) * step) / PINCH_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({
        id,
        x: (width + sign * distance) / 2,
        y: height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function setArConditions(page, conditions) {
  return page.evaluate(
    (fields) => void Object.assign(globalThis.devServices.ar, fields),
    conditions,
  );
}
