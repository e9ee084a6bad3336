import { yieldToEventLoop } from './timers';

export type ProgressListener = (completedFraction: number) => void;

const BATCH_SIZE = 1000;

/** Processes `items` in order, yielding to the event loop between batches to keep the screen responsive. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToEventLoop();
    }
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
