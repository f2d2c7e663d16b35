/** Half of a frame at 60 Hz, which leaves the other half for the batch that is running. */
const TIME_SLICE_MS = 8;

/** Returns a function to await between batches. It lets touches and renders run once per time slice. */
export function createThreadYielder(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  };
}
