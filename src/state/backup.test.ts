import { serializeBackup } from '@/storage/backup-file';
import { createFakeServices } from '@test/fakes/services';
import { buildBackup } from '@test/fixtures/backup';
import { buildFavorite } from '@test/fixtures/favorite';
import { buildWorkout } from '@test/fixtures/workout';
import { exportBackupText, importBackupText } from '@test/flows/backup';
import { loadStores } from '@test/load-stores';

import { exportBackup, importBackup } from './backup';

const BACKUP = buildBackup();
const TEXT = serializeBackup(BACKUP);

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  services.health.status = 'granted';
  stores = await loadStores(services);
});

describe('importBackup', () => {
  it('reports what it added', async () => {
    expect(await importBackupText(stores, TEXT)).toEqual({
      ok: true,
      summary: { favoriteCount: 1, workoutCount: 2, lessonCount: 1, hasChangedSettings: true },
    });
  });

  it('adds nothing the second time', async () => {
    await importBackupText(stores, TEXT);

    expect(await importBackupText(await loadStores(services), TEXT)).toEqual({
      ok: true,
      summary: { favoriteCount: 0, workoutCount: 0, lessonCount: 0, hasChangedSettings: false },
    });
  });

  it('adds a record that the file repeats once', async () => {
    const [favorite, workout] = [BACKUP.favorites[0], BACKUP.workouts[0]];
    const backup = buildBackup({ favorites: [favorite, favorite], workouts: [workout, workout] });
    const result = await importBackupText(stores, serializeBackup(backup));

    expect(result.summary).toMatchObject({ favoriteCount: 1, workoutCount: 1 });
  });

  it('keeps the local version of a workout', async () => {
    await stores.workouts.addWorkouts([buildWorkout('2026-12-30T18:00', { notes: 'Edited' })]);
    await importBackupText(stores, TEXT);

    expect(stores.workouts.getState().workouts[0].notes).toBe('Edited');
  });

  it('skips a favorite that equals a local one under another ID', async () => {
    await stores.favorites.updateValue(() => [{ ...BACKUP.favorites[0], id: 'local' }]);

    expect((await importBackupText(stores, TEXT)).summary.favoriteCount).toBe(0);
  });

  it('keeps the local widget favorite', async () => {
    await stores.favorites.updateValue(() => [buildFavorite('Local', { isWidgetFavorite: true })]);
    await importBackupText(stores, TEXT);

    expect(stores.favorites.getState().value).toMatchObject([
      { isWidgetFavorite: true },
      { isWidgetFavorite: false },
    ]);
  });

  it('keeps favorites beyond the free limit', async () => {
    const favorites = [...'ABCDEFG'].map((name) => buildFavorite(name));
    await importBackupText(stores, serializeBackup(buildBackup({ favorites })));

    expect(stores.favorites.getState().value).toEqual(favorites);
  });

  it('never grants Pro', async () => {
    await importBackupText(
      stores,
      serializeBackup({ ...BACKUP, pro: true, entitlement: { pro: true } }),
    );

    expect((await loadStores(services)).entitlement.getState().value.pro).toBe(false);
  });

  it('writes nothing to the health store, even at a later launch', async () => {
    const workouts = [buildWorkout(new Date().toISOString(), { isImported: false })];
    await importBackupText(stores, serializeBackup(buildBackup({ workouts })));
    stores = await loadStores(services);
    await stores.health.refreshStatus();

    expect(stores.workouts.getState().workouts).toMatchObject([{ isImported: true }]);
    expect(services.health.workouts).toEqual([]);
  });

  it('rejects a file over 20 MB without reading it', async () => {
    const file = { sizeBytes: 20_000_001, readText: jest.fn() };

    expect(await importBackup(stores, file)).toEqual({ ok: false, error: 'file-too-large' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it.each([
    ['damaged', [{ ...BACKUP.workouts[0], kcal: -1 }]],
    [
      'too-many-records',
      Array.from({ length: 8000 }, (_, id) => ({ ...BACKUP.workouts[0], id: `${id}` })),
    ],
  ])('writes nothing when it fails with %s', async (error, workouts) => {
    const setItem = jest.spyOn(services.storage, 'setItem');

    expect(await importBackupText(stores, serializeBackup(buildBackup({ workouts })))).toEqual({
      ok: false,
      error,
    });
    expect(setItem).not.toHaveBeenCalled();
  });

  it('completes on a second import after a write failure', async () => {
    services.storage.failingOperation = 'write';
    expect((await importBackupText(stores, TEXT)).error).toBe('storage-unwritable');

    services.storage.failingOperation = 'none';
    await importBackupText(stores, TEXT);

    expect(JSON.parse(await exportBackupText(await loadStores(services), services))).toEqual(
      JSON.parse(TEXT),
    );
  });
});

describe('exportBackup', () => {
  it('exports everything that was imported, old months included', async () => {
    await importBackupText(stores, TEXT);

    expect(JSON.parse(await exportBackupText(await loadStores(services), services))).toEqual(
      JSON.parse(TEXT),
    );
  });

  it('fails when a stored month is unreadable', async () => {
    await services.storage.setItem('workouts/2025-06', 'not JSON');

    expect(await exportBackup(stores, services)).toEqual({
      ok: false,
      error: 'storage-unreadable',
    });
  });
});
