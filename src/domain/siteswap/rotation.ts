/**
 * Returns the rotation in which the generator lists a vanilla pattern: the one whose running sum
 * of `value - average` is never negative and, among several, the lexically greatest.
 */
export function findCanonicalRotation(values: readonly number[]): number[] {
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  let bestIndex = 0;
  let minRunningSum = 0;
  let runningSum = 0;
  for (let index = 1; index < values.length; index++) {
    runningSum += values[index - 1] - average;
    const isBetter =
      runningSum < minRunningSum ||
      (runningSum === minRunningSum && compareRotations(values, index, bestIndex) > 0);
    if (isBetter) {
      bestIndex = index;
      minRunningSum = runningSum;
    }
  }
  return values.slice(bestIndex).concat(values.slice(0, bestIndex));
}

function compareRotations(
  values: readonly number[],
  firstStart: number,
  secondStart: number,
): number {
  for (let offset = 0; offset < values.length; offset++) {
    const difference =
      values[(firstStart + offset) % values.length] -
      values[(secondStart + offset) % values.length];
    if (difference !== 0) return difference;
  }
  return 0;
}
