export class TimeoutError extends Error {}

/** Settles like `promise`, or rejects with a `TimeoutError` after `timeoutMs`. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
