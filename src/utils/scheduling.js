const TIME_SLICE_MS = 8;

export function waitMilliseconds(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Runs `generator` to its return value, yielding to the event loop between time slices so that
 * the screen stays responsive. `onProgress` receives the last value yielded in each slice.
 */
export async function runInTimeSlices(generator, onProgress) {
  let sliceStart = Date.now();
  let step = generator.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await waitMilliseconds(0);
      sliceStart = Date.now();
    }
    step = generator.next();
  }
  return step.value;
}
