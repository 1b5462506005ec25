import type { Clock } from '@/services/time/Clock';

/** Follows `promise`, but rejects when it is still pending after `timeoutMs`. */
export function rejectAfterTimeout<Result>(clock: Clock, promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(timeoutMs, () =>
      reject(new Error(`promise is still pending after timeoutMs ${timeoutMs}`)),
    );
    void promise.then(resolve, reject).then(cancelTimeout);
  });
}
