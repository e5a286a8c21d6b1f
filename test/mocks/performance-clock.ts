/** Fake timers freeze `performance.now`, so a time slice would never end. This adds 1 ms a call. */
export function advanceTimeOnEachRead() {
  let timeMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs++);
}
