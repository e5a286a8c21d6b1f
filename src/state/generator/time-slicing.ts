/** Leaves most of a 16 ms frame to rendering. */
const SLICE_DURATION_MS = 4;

interface SlicedTask {
  hasWork(): boolean;
  /** Must be short, because a slice cannot interrupt it. */
  runStep(): void;
  onSliceEnd(): void;
}

/**
 * Runs `task` in short slices, the first one at once and each later one after `sliceDelayMs`.
 * Returns a function that cancels the rest.
 */
export function runInSlices(task: SlicedTask, sliceDelayMs = 0): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function runSlice(): void {
    const deadline = performance.now() + SLICE_DURATION_MS;
    while (task.hasWork() && performance.now() < deadline) task.runStep();
    if (task.hasWork()) timeoutId = setTimeout(runSlice, sliceDelayMs);
    task.onSliceEnd();
  }
  runSlice();
  return () => clearTimeout(timeoutId);
}
