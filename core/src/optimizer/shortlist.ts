/** Keeps the `capacity` nodes with the lowest scores, lowest first. */
export class Shortlist {
  readonly nodes: number[] = [];
  readonly scores: number[] = [];
  /** Only a score below this can still enter. */
  bar = Infinity;

  constructor(private readonly capacity: number) {}

  add(node: number, score: number): void {
    const { nodes, scores, capacity } = this;
    let place = nodes.length < capacity ? nodes.length : capacity - 1;
    for (let above; place > 0 && (above = scores[place - 1]!) > score; place--) {
      nodes[place] = nodes[place - 1]!;
      scores[place] = above;
    }
    nodes[place] = node;
    scores[place] = score;
    if (nodes.length === capacity) this.bar = scores[capacity - 1]!;
  }
}
