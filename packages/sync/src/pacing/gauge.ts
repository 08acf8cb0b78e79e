export type Direction = 'up' | 'down';

const KB = 1024;
/** What a link of which nothing is known is given. It fits in 3 s at 100 kbit/s. */
export const FIRST_PIECE_BYTES = 28 * KB;
const LEAST_PIECE_BYTES = 4 * KB;
const MOST_PIECE_BYTES = 4096 * KB;
/** The time of a smaller exchange is all round trip, and says nothing about bandwidth. */
const TELLING_BYTES = 2 * KB;

const SHORTEST_PIECE_MS = 800;
/**
 * Well within the time-out, so that a link can slow down under a piece and still deliver it. Pages
 * get longer, since each must wait for the one before it, while the pieces of files overlap.
 */
const LONGEST_PIECE_MS = { up: 2500, down: 8000 };
/** A cut loses the piece under way, so a piece risks only this share of the spell so far. */
const SHARE_OF_SPELL = 1 / 8;
/** A van moves on, so older measurements are of another place. */
const FORGOTTEN_AFTER_MS = 120_000;

const within = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));

const halved = (bytes: number) => Math.max(LEAST_PIECE_BYTES, Math.round(bytes / 2));

/** Sizes batches, pages and pieces of files from what the link has lately carried. */
export class Gauge {
  private readonly bytes = { up: FIRST_PIECE_BYTES, down: FIRST_PIECE_BYTES };
  private readonly ceiling = { up: MOST_PIECE_BYTES, down: MOST_PIECE_BYTES };
  private roundTripMs: number | null = null;
  /** When the link came back. Null while it is away; long ago until it is first lost. */
  private spellBeganMs: number | null = -Infinity;
  private measuredMs = -Infinity;
  private readonly mostBytes = { up: MOST_PIECE_BYTES, down: MOST_PIECE_BYTES };

  constructor(private readonly now: () => number) {}

  /** How many bytes, as they travel, the next request or its reply should hold. */
  pieceBytes(direction: Direction): number {
    if (Math.abs(this.now() - this.measuredMs) > FORGOTTEN_AFTER_MS) this.startSmall();
    return Math.min(this.bytes[direction], this.mostBytes[direction]);
  }

  /** Only a request that has been answered counts: bytes in a socket's buffer may never leave. */
  carried(sizes: Record<Direction, number>, tookMs: number): void {
    this.spellBeganMs ??= this.now() - tookMs;
    const direction = sizes.up > sizes.down ? 'up' : 'down';
    if (sizes[direction] < TELLING_BYTES) {
      this.roundTripMs = Math.min(this.roundTripMs ?? tookMs, tookMs);
      return;
    }
    // Round trips vary, so at least a third of the time is put down to the bytes.
    const movingMs = Math.max(tookMs - (this.roundTripMs ?? 0), tookMs / 3, 1);
    const aimMs = this.pieceMs(direction, this.now() - this.spellBeganMs);
    const fits = Math.round((sizes[direction] / movingMs) * aimMs);
    // A send's time includes the server's work, so shrinking after a near miss would feed on itself.
    const wasNearMiss = direction === 'up' && movingMs < 2 * aimMs;
    const least = wasNearMiss ? Math.min(this.bytes.up, FIRST_PIECE_BYTES) : LEAST_PIECE_BYTES;
    this.bytes[direction] = Math.max(least, fits);
    this.measuredMs = this.now();
  }

  /** The link has gone, under a request that had been on its way for `tookMs`. */
  lost(tookMs = 0): void {
    this.spellBeganMs = null;
    this.roundTripMs = null;
    this.startSmall();
    const metDeadLink = tookMs < SHORTEST_PIECE_MS;
    const followedAPiece = this.now() - tookMs - this.measuredMs < SHORTEST_PIECE_MS;
    if (metDeadLink || followedAPiece) return;
    // The spell delivered nothing, so even its first piece may have been too large.
    this.resize(halved);
    this.measuredMs = this.now();
  }

  /** Something on the way, such as a proxy, takes no request of this size. */
  refused(bytes: number): void {
    this.mostBytes.up = Math.min(this.mostBytes.up, halved(bytes));
  }

  private pieceMs(direction: Direction, spellMs: number): number {
    const worthATripMs = Math.max(SHORTEST_PIECE_MS, this.roundTripMs ?? 0);
    return within(worthATripMs, spellMs * SHARE_OF_SPELL, LONGEST_PIECE_MS[direction]);
  }

  private startSmall(): void {
    this.resize((bytes) => Math.min(bytes, FIRST_PIECE_BYTES));
  }

  private resize(change: (bytes: number) => number): void {
    this.bytes.up = change(this.bytes.up);
    this.bytes.down = change(this.bytes.down);
  }
}
