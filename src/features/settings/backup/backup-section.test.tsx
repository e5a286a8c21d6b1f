import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/storage/backup-file';
import { buildBackup } from '@test/fixtures/backup';
import { createTextDocument } from '@test/flows/backup';
import { pressControl, renderApp } from '@test/render-app';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ initialUrl: '/settings' }));
});

it('shares a file named after the day', async () => {
  services.clock.setCurrentDate(new Date('2027-01-08T00:30'));
  await pressControl(/^Export backup/);

  expect(services.systemShare.sharedFiles[0].fileUri).toMatch(/juggling-backup-2027-01-08\.json$/);
});

it('reports a failed export', async () => {
  services.systemShare.isFailing = true;
  await pressControl(/^Export backup/);

  expect(screen.getByRole('heading', { name: 'The backup was not exported' })).toBeOnTheScreen();
});

it('lists what an import added', async () => {
  services.files.pickedDocument = createTextDocument(serializeBackup(buildBackup()));
  await pressControl(/^Import backup/);

  expect(screen.getByText('1 favourite added')).toBeOnTheScreen();
  expect(screen.getByText('2 workouts added')).toBeOnTheScreen();
});

it('reports why a file was rejected', async () => {
  services.files.pickedDocument = createTextDocument('A shopping list');
  await pressControl(/^Import backup/);

  expect(screen.getByRole('heading', { name: 'That file is not a backup' })).toBeOnTheScreen();
});

it('reports nothing when the picker is cancelled', async () => {
  await pressControl(/^Import backup/);

  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
