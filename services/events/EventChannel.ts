export type Unsubscribe = () => void;

/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Event = void> = (listener: (event: Event) => void) => Unsubscribe;

/** One typed event. Expose `subscribe` and keep `emit` private to the owner. */
export class EventChannel<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe: Subscribe<Event> = (listener) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  get listenerCount(): number {
    return this.listeners.size;
  }

  emit(event: Event): void {
    // Iterate over a copy, so that a listener added during this call waits for the next event.
    for (const listener of [...this.listeners]) {
      if (this.listeners.has(listener)) listener(event);
    }
  }
}
