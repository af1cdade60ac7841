export function sleep(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Lets the screen draw and handle touches between slices of long work. */
export function yieldToEventLoop(): Promise<void> {
  return sleep(0);
}

const SLICE_DURATION_MS = 25;

/** Returns a function to await inside a long loop. It yields once a time slice is used up. */
export function createTimeSlicer(): () => Promise<void> | void {
  let sliceStartTime = performance.now();
  async function startNextSlice(): Promise<void> {
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
  return () =>
    performance.now() - sliceStartTime > SLICE_DURATION_MS ? startNextSlice() : undefined;
}

/** Starts `task` after `delayMs`. The returned function cancels it, or aborts its signal. */
export function scheduleTask(
  task: (signal: AbortSignal) => Promise<void>,
  delayMs: number,
): () => void {
  const controller = new AbortController();
  const timer = setTimeout(() => task(controller.signal), delayMs);
  return () => {
    clearTimeout(timer);
    controller.abort();
  };
}
