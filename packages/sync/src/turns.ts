/** A lock: work runs one piece at a time, in the order asked, whether or not earlier work failed. */
export class Turns {
  private tail: Promise<unknown> = Promise.resolve();

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(work);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
