/** Collects unsubscribe and cancel functions that share one lifetime. */
export class CleanupList {
  private callbacks: (() => void)[] = [];

  add(...callbacks: (() => void)[]): void {
    this.callbacks.push(...callbacks);
  }

  runAll(): void {
    for (const callback of this.callbacks.splice(0)) callback();
  }
}
