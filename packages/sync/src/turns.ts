/** A lock: work runs one piece at a time, in the order asked, whether or not earlier work failed. */
export class Turns {
  private tail: Promise<unknown> = Promise.resolve();
  private waiting = 0;

  /** Whether any work has yet to start. */
  get isAwaited(): boolean {
    return this.waiting > 0;
  }

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting += 1;
    const result = this.tail.then(() => {
      this.waiting -= 1;
      return work();
    });
    this.tail = result.catch(() => undefined);
    return result;
  }
}
