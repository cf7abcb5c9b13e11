interface Plane {
  x: readonly number[];
  y: readonly number[];
}

/** Finds a point's nearest others, by sweeping east and west until none can be nearer. */
export function nearestFinder({ x, y }: Plane, size: number) {
  const westToEast = x.map((_, point) => point).sort((a, b) => x[a]! - x[b]!);
  const places = new Int32Array(size);
  westToEast.forEach((point, place) => (places[point] = place));

  return (point: number, count: number): number[] => {
    const nearest: number[] = [];
    const squares: number[] = [];
    let reach = Infinity;
    const consider = (other: number | undefined): boolean => {
      if (other === undefined) return false;
      const across = (x[other]! - x[point]!) ** 2;
      const square = across + (y[other]! - y[point]!) ** 2;
      if (square < reach) {
        let at = Math.min(nearest.length, count - 1);
        for (; at > 0 && squares[at - 1]! > square; at--) {
          nearest[at] = nearest[at - 1]!;
          squares[at] = squares[at - 1]!;
        }
        nearest[at] = other;
        squares[at] = square;
        if (nearest.length === count) reach = squares[count - 1]!;
      }
      return across < reach;
    };
    for (let step = 1, west = true, east = true; west || east; step++) {
      west &&= consider(westToEast[places[point]! - step]);
      east &&= consider(westToEast[places[point]! + step]);
    }
    return nearest;
  };
}
