/** Long enough to keep the overhead of the timers low, and short enough for a tap to feel immediate. */
const SLICE_DURATION_MS = 40;

interface SliceOptions {
  signal?: AbortSignal;
  /** Called between slices with the value that `steps` yielded last. */
  onProgress?: (fraction: number) => void;
}

/**
 * Runs `steps` to its end, and lets the UI render before the first step and between slices of steps.
 * Resolves with undefined once `signal` is aborted.
 */
export async function runInSlices<Result>(
  steps: Iterator<number, Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result | undefined> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return undefined;
    const startMs = Date.now();
    let step = steps.next();
    while (!step.done && Date.now() - startMs < SLICE_DURATION_MS) step = steps.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
