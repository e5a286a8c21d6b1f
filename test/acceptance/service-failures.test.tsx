import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

let services;

async function openAnimation() {
  await renderApp({ services, initialUrl: '/favorites' });
  await pressControl(/^Tower,/);
}

async function openSettings() {
  await renderApp({ services, initialUrl: '/settings' });
}

async function openUnlockSheet() {
  await openSettings();
  await pressControl('Unlock all features');
}

async function takeSnapshot() {
  fireEvent(screen.getByRole('button', { name: 'Maximise' }), 'longPress');
  await advanceTime(200);
}

async function openDeniedPhotosNotice() {
  services.photoLibrary.permission = 'denied';
  await openAnimation();
  await takeSnapshot();
  await pressControl('Save to Photos');
}

async function openDeniedCameraNotice() {
  services.ar.permission = 'denied';
  await openAnimation();
  await pressControl('View in AR');
}

async function readStoredEntries() {
  const keys = await services.storage.getAllKeys();
  return Promise.all(keys.map(async (key) => [key, await services.storage.getItem(key)]));
}

function rejectNextCall(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

/** The rejections that no store or screen test covers. */
const FAILURE_CASES = [
  {
    serviceName: 'ar',
    methodName: 'checkCameraPermission',
    openScreen: openDeniedCameraNotice,
    performAction: () => pressControl(/settings$/i),
    expectedText: 'Camera access is off',
  },
  {
    serviceName: 'ar',
    methodName: 'openSettings',
    openScreen: openDeniedCameraNotice,
    performAction: () => pressControl(/settings$/i),
    expectedText: 'Allow camera access in your phone’s settings.',
  },
  {
    serviceName: 'files',
    methodName: 'moveToTemporaryFile',
    openScreen: openAnimation,
    performAction: takeSnapshot,
    expectedText: 'The snapshot could not be taken. Try again.',
  },
  {
    serviceName: 'files',
    methodName: 'pickDocument',
    openScreen: openSettings,
    performAction: () => pressControl(/^Import backup/),
    expectedText: 'The file could not be opened',
  },
  {
    serviceName: 'files',
    methodName: 'writeTemporaryFile',
    openScreen: openSettings,
    performAction: () => pressControl(/^Export backup/),
    expectedText: 'The backup was not exported',
  },
  {
    serviceName: 'photoLibrary',
    methodName: 'openSettings',
    openScreen: openDeniedPhotosNotice,
    performAction: () => pressControl('Turn on'),
    expectedText: 'Allow Photos access in your phone’s settings.',
  },
  {
    serviceName: 'purchase',
    methodName: 'purchaseProduct',
    openScreen: openUnlockSheet,
    performAction: () => pressControl(/^Unlock for/),
    expectedText: 'That did not go through',
  },
  {
    serviceName: 'purchase',
    methodName: 'restorePurchases',
    openScreen: openSettings,
    performAction: () => pressControl('Restore purchases'),
    expectedText: 'That did not go through',
  },
  {
    serviceName: 'storage',
    methodName: 'getAllKeys',
    openScreen: openSettings,
    performAction: () => pressControl(/^Export backup/),
    expectedText: 'Your data could not be read',
  },
];

beforeEach(async () => {
  services = createFakeServices();
  await seedFavorites(services, [buildFavorite('Tower')]);
});

test.each(FAILURE_CASES)(
  'a rejected $serviceName $methodName call shows a message and changes no stored data',
  async ({ serviceName, methodName, openScreen, performAction, expectedText }) => {
    await openScreen();
    const initialEntries = await readStoredEntries();
    const methodSpy = rejectNextCall(services[serviceName], methodName);

    await performAction();

    expect(methodSpy).toHaveBeenCalled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual(initialEntries);
  },
);

test('a rejected acknowledgePurchase call is repeated at the next launch', async () => {
  services.purchase.ownershipStatus = 'owned';
  rejectNextCall(services.purchase, 'acknowledgePurchase');
  const { relaunchApp } = await renderApp({ services, initialUrl: '/favorites' });
  expect(services.purchase.isAcknowledged).toBe(false);

  await relaunchApp();

  expect(services.purchase.isAcknowledged).toBe(true);
});
