import { animatePattern } from '@test/flows/patterns';
import { pressControl, renderApp } from '@test/render-app';

/** `ownershipStatus` changes after the launch check, so only Restore can grant it. */
async function restoreOwnedPurchase() {
  const app = await renderApp({ initialUrl: '/settings' });
  app.services.purchase.ownershipStatus = 'owned';
  await pressControl('Restore purchases');
  return app;
}

/** `b97531` exceeds both the object limit and the throw limit. */
async function animateProPattern() {
  await pressControl('Patterns', 'tab');
  await animatePattern('b97531');
}

test('acceptance 12: restoring an owned purchase lifts the limits', async () => {
  const { getPathname } = await restoreOwnedPurchase();

  await animateProPattern();

  expect(getPathname()).toBe('/animation');
});

test('acceptance 12: the limits stay lifted after an offline relaunch', async () => {
  const { services, relaunchApp } = await restoreOwnedPurchase();
  services.purchase.connection = 'offline';
  const { getPathname } = await relaunchApp();

  await animateProPattern();

  expect(getPathname()).toBe('/animation');
});
