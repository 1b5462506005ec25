import { EventEmitter } from 'node:events';

/** An Expo module's JavaScript object: the given functions, plus events that a test emits. */
export function createFakeNativeModule<Functions extends object>(functions: Functions) {
  const emitter = new EventEmitter();
  return {
    ...functions,
    addListener(eventName: string, listener: (event: unknown) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName: string, event?: unknown) => emitter.emit(eventName, event),
  };
}

/** A native function that rejects as Expo's `CodedException` does. */
export function createRejectingFunction(code: string) {
  return jest.fn().mockRejectedValue(Object.assign(new Error(`native call failed with ${code}`), { code }));
}
