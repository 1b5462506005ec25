import type { Unsubscribe } from '@/services/events/EventChannel';
import { ConnectError } from '@/services/pairing/ConnectError';

// React Native's AbortSignal has only `aborted` and the abort event: no `reason`, `throwIfAborted`, `any` or `timeout`.

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Follows `promise`, but rejects with a `timeout` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(new ConnectError('timeout', 'signal was aborted')));
    void promise.then(resolve, reject).then(unsubscribe);
  });
}
