const PACKET_BYTES = 1400;

/** One direction of a link with a bandwidth. Messages that share it take turns by the packet. */
export class Channel {
  /** Every byte that it has carried, whether or not the message arrived whole. */
  bytes = 0;
  bytesPerMs = Infinity;
  #waiting = [];
  #isBusy = false;

  constructor(timeline) {
    this.timeline = timeline;
  }

  /** `onMoved` is told the bytes that have gone so far. A message that `isDead` goes no further. */
  send(size, { isDead, onMoved, onGone }) {
    this.#waiting.push({ size, moved: 0, isDead, onMoved, onGone });
    if (!this.#isBusy) this.#sendPacket();
  }

  #sendPacket() {
    this.#waiting = this.#waiting.filter(({ isDead }) => !isDead());
    const message = this.#waiting.shift();
    this.#isBusy = message !== undefined;
    if (!message) return;
    const packet = Math.min(PACKET_BYTES, message.size - message.moved);
    this.timeline.after(Math.round(packet / this.bytesPerMs), () => {
      if (!message.isDead()) this.#arrive(message, packet);
      this.#sendPacket();
    });
  }

  #arrive(message, packet) {
    this.bytes += packet;
    message.moved += packet;
    message.onMoved(message.moved);
    if (message.moved < message.size) this.#waiting.push(message);
    else message.onGone();
  }
}
