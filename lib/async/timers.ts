export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Lets pending input events and renders run between two parts of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDelay(0);
}

export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Operation exceeded timeoutMs = ${timeoutMs}`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
