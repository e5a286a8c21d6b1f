import { toPortableWorkout } from '@/domain/workout';
import type { Backup } from '@/storage/backup-file';

import { buildFavorite } from './build-favorite';
import { buildWorkout } from './workout-fixtures';

/** Returns a backup in which every section differs from a fresh install. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  const workouts = [
    buildWorkout('2026-12-30T18:00', {
      patternNotation: '531',
      bestRunCatches: 86,
      notes: 'Windy',
    }),
    buildWorkout('2025-06-01T09:00'),
  ];
  return {
    favorites: [buildFavorite('Café tower 🤹', { isWidgetFavorite: true })],
    workouts: workouts.map(toPortableWorkout),
    learnedLessons: ['one-ball'],
    preferences: { objectType: 'club', soundOn: true, hapticOn: false },
    widgetOptions: { workoutMetric: 'count', accent: 'teal' },
    ...overrides,
  };
}
