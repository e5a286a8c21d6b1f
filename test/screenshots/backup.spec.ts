import { serializeBackup } from '@/storage/backup-file';

import { captureScreenshot, openApp, test } from '../browser/fixture';
import { buildBackup } from '../build-backup';

const BACKUP_TEXT = serializeBackup(buildBackup());

const FILE_TEXTS_BY_SCREENSHOT = {
  'backup-imported': BACKUP_TEXT,
  'backup-nothing-new': BACKUP_TEXT,
  'backup-damaged': BACKUP_TEXT.slice(0, -20),
  'backup-other-file': 'A shopping list',
};

test('import reports', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  for (const [name, text] of Object.entries(FILE_TEXTS_BY_SCREENSHOT)) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Import backup/ }).click();
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
    await page.getByRole('button', { name: 'OK' }).click({ trial: true });
    await captureScreenshot(page, name);
    await page.getByRole('button', { name: 'OK' }).click();
  }
});
