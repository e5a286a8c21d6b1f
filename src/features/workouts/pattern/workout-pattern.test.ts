import { NO_PATTERN } from '@/domain/workout';
import { buildFavorite } from '@test/fixtures/favorite';
import { buildWorkout } from '@test/fixtures/workout';

import { selectInitialPattern } from './workout-pattern';

const NOW = new Date('2027-01-08T12:00');
const LAST_WORKOUT = buildWorkout('2027-01-08T09:00', { patternNotation: '531' });

function buildRecent(viewedTime) {
  const viewedAt = new Date(viewedTime).toISOString();
  return { ...buildFavorite('Finale', { notation: '97531' }), viewedAt };
}

describe('selectInitialPattern', () => {
  it('selects a pattern that was viewed after the last workout', () => {
    const pattern = selectInitialPattern(buildRecent('2027-01-08T11:00'), LAST_WORKOUT, NOW);

    expect(pattern.patternNotation).toBe('97531');
  });

  it('selects the pattern of a workout that ended after the last view', () => {
    const pattern = selectInitialPattern(buildRecent('2027-01-08T08:00'), LAST_WORKOUT, NOW);

    expect(pattern.patternNotation).toBe('531');
  });

  it('ignores a pattern that was viewed before today', () => {
    expect(selectInitialPattern(buildRecent('2027-01-07T23:00'), undefined, NOW)).toBe(NO_PATTERN);
  });
});
