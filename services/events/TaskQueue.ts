/** Runs asynchronous tasks one at a time, in the order of `enqueue` calls. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs either way.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
