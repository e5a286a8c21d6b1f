import { buildWorkout } from '@test/fixtures/workout';

import { computeDayTotals, computeStreakDays, computeWeekTotals } from './totals';

function buildDailyWorkouts(localDates) {
  return localDates.map((localDate) => buildWorkout(`${localDate}T12:00`));
}

describe('computeDayTotals', () => {
  it('sums the workouts of one day', () => {
    const workouts = [
      buildWorkout('2027-01-08T08:10', { activeSeconds: 900 }),
      buildWorkout('2027-01-08T07:45', { activeSeconds: 540 }),
      buildWorkout('2027-01-07T18:20'),
    ];

    expect(computeDayTotals(workouts, new Date('2027-01-08T20:00'))).toEqual({
      localDate: '2027-01-08',
      workoutCount: 2,
      minutes: 24,
      kcal: 112,
    });
  });

  it('counts a workout across midnight on the day that it started', () => {
    const workouts = [buildWorkout('2027-01-07T23:55')];

    expect(computeDayTotals(workouts, new Date('2027-01-07T23:59')).minutes).toBe(10);
    expect(computeDayTotals(workouts, new Date('2027-01-08T00:05')).minutes).toBe(0);
  });

  it('uses the local day when the UTC day differs', () => {
    const workouts = [buildWorkout('2027-01-07T23:30:00Z')];

    expect(computeDayTotals(workouts, new Date('2027-01-08T12:00')).workoutCount).toBe(1);
  });

  it('shows the shortest workout as one minute', () => {
    const workouts = [buildWorkout('2027-01-08T08:00', { activeSeconds: 30 })];

    expect(computeDayTotals(workouts, new Date('2027-01-08T12:00')).minutes).toBe(1);
  });
});

describe('computeWeekTotals', () => {
  it('ends with today and has zeros for days without a workout', () => {
    const workouts = buildDailyWorkouts(['2027-01-02', '2026-12-27', '2026-12-26']);
    const week = computeWeekTotals(workouts, new Date('2027-01-02T15:00'));

    expect(week.map((day) => day.minutes)).toEqual([10, 0, 0, 0, 0, 0, 10]);
  });

  it.each([
    ['23-hour', '2027-03-29T00:30', '23 24 25 26 27 28 29'],
    ['25-hour', '2027-10-31T23:30', '25 26 27 28 29 30 31'],
  ])('lists each day once in a week with a %s day', (_, now, expectedDays) => {
    const week = computeWeekTotals([], new Date(now));

    expect(week.map((day) => day.localDate.slice(-2)).join(' ')).toBe(expectedDays);
  });
});

describe('computeStreakDays', () => {
  const workouts = buildDailyWorkouts(['2027-03-29', '2027-03-28', '2027-03-27', '2027-03-25']);

  it('counts back to the first gap, across a daylight-saving change', () => {
    expect(computeStreakDays(workouts, new Date('2027-03-29T00:30'))).toBe(3);
  });

  it('keeps the streak while today has no workout yet', () => {
    expect(computeStreakDays(workouts, new Date('2027-03-30T23:59'))).toBe(3);
  });

  it('is zero after a whole day without a workout', () => {
    expect(computeStreakDays(workouts, new Date('2027-03-31T00:00'))).toBe(0);
  });
});
