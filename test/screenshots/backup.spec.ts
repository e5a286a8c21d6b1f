import { serializeBackup } from '@/storage/backup-file';

import { captureScreenshot, openApp, test } from '../browser/fixture';
import { waitForSheetButton } from '../browser/gestures';
import { buildBackup } from '../fixtures/backup';

const BACKUP_TEXT = serializeBackup(buildBackup());

async function importFile(page, text) {
  const pendingFileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import backup/ }).click();
  const fileChooser = await pendingFileChooser;
  const buffer = Buffer.from(text);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function captureReport(page, screenshotName) {
  await waitForSheetButton(page, 'Done');
  await captureScreenshot(page, screenshotName);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('import reports', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await importFile(page, BACKUP_TEXT);
  await captureReport(page, 'backup-imported');
  await importFile(page, BACKUP_TEXT);
  await captureReport(page, 'backup-nothing-new');
  await importFile(page, BACKUP_TEXT.slice(0, -20));
  await captureReport(page, 'backup-damaged');
  await importFile(page, 'A shopping list');
  await captureReport(page, 'backup-other-file');
});

test('failing export', async ({ page }) => {
  await openApp(page, {
    path: '/settings',
    configureServices: ({ systemShare }) => {
      systemShare.shareFile = () => new Promise((_, reject) => (globalThis.rejectShare = reject));
    },
  });
  await page.getByRole('button', { name: /^Export backup/ }).click();
  await captureScreenshot(page, 'backup-exporting');
  await page.evaluate(() => globalThis.rejectShare(new Error('shareFile failed')));
  await captureReport(page, 'backup-export-failed');
});
