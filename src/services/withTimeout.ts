class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects with `TimeoutError` and aborts `signal` when `operation` takes over `timeoutMs`. */
export function withTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimeoutError(`The operation exceeded timeoutMs ${timeoutMs}.`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
