/** Leaves most of a 16 ms frame to rendering. */
const SLICE_DURATION_MS = 4;

interface SlicedTask {
  hasWork(): boolean;
  /** Takes about a millisecond at most. */
  runStep(): void;
  onSliceEnd(): void;
}

/** Runs `task` in short slices, the first one at once. Returns a function that cancels the rest. */
export function runInSlices(task: SlicedTask): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function runSlice(): void {
    const deadline = performance.now() + SLICE_DURATION_MS;
    while (task.hasWork() && performance.now() < deadline) task.runStep();
    if (task.hasWork()) timeoutId = setTimeout(runSlice);
    task.onSliceEnd();
  }
  runSlice();
  return () => clearTimeout(timeoutId);
}
