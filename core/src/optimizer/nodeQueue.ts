/** A first-in, first-out queue that holds each node once. Hermes takes linear time to `shift`. */
export class NodeQueue {
  length = 0;
  private head = 0;
  private readonly ring: Int32Array;
  private readonly queued: Uint8Array;

  constructor(private readonly size: number) {
    this.ring = new Int32Array(size);
    this.queued = new Uint8Array(size);
  }

  add(node: number): void {
    if (this.queued[node] === 1) return;
    this.queued[node] = 1;
    const tail = this.head + this.length++;
    this.ring[tail < this.size ? tail : tail - this.size] = node;
  }

  addAll(): void {
    for (let node = 0; node < this.size; node++) this.add(node);
  }

  clear(): void {
    while (this.length > 0) this.take();
  }

  take(): number {
    const node = this.ring[this.head]!;
    if (++this.head === this.size) this.head = 0;
    this.length--;
    this.queued[node] = 0;
    return node;
  }
}
