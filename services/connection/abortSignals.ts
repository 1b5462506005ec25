import type { Unsubscribe } from '@/services/events/EventChannel';

// React Native's AbortSignal has only `aborted` and the abort event: no `reason`, `throwIfAborted`, `any` or `timeout`.

/** The caller stopped waiting. It says nothing about the camera or the network. */
export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('signal was aborted');
  }
}

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Follows `promise`, but rejects with `AbortError` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(new AbortError()));
    void promise.then(resolve, reject).then(unsubscribe);
  });
}
