import { MAX_BATCH_ITEMS } from '@field-service/domain';

/** Slower than the halving, so that a link at its limit fails only now and then. */
const GROWTH = 1.25;

/** How many items the link and any proxy on it have lately been able to take in one request. */
export class BatchSize {
  limit = MAX_BATCH_ITEMS;

  /** A lone item that fails says nothing about size. */
  halve(failedItems: number): void {
    if (failedItems > 1) this.limit = Math.ceil(failedItems / 2);
  }

  grow(): void {
    this.limit = Math.min(MAX_BATCH_ITEMS, Math.ceil(this.limit * GROWTH));
  }
}
