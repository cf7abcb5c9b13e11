import type { OsmNode } from './elements';

const PAGE = 1 << 18;

/** Every node's position, at 16 bytes each. */
export class NodeStore {
  private readonly pages: { ids: Float64Array; positions: Int32Array }[] = [];
  private size = 0;

  private idAt = (index: number) => this.pages[Math.floor(index / PAGE)]!.ids[index % PAGE]!;

  add({ id, lon, lat }: OsmNode) {
    if (this.size > 0 && id < this.idAt(this.size - 1)) {
      throw new Error('its nodes are not in order of id, which "osmium sort" puts right');
    }
    const slot = this.size++ % PAGE;
    if (slot === 0) {
      this.pages.push({ ids: new Float64Array(PAGE), positions: new Int32Array(PAGE * 2) });
    }
    const { ids, positions } = this.pages.at(-1)!;
    ids[slot] = id;
    positions[slot * 2] = Math.round(lon * 1e7);
    positions[slot * 2 + 1] = Math.round(lat * 1e7);
  }

  /** Longitude, latitude, longitude and so on, leaving out nodes that the extract cut off. */
  pathOf(ids: number[]): number[] {
    const path: number[] = [];
    for (const id of ids) {
      let [low, high] = [0, this.size];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (this.idAt(middle) < id) low = middle + 1;
        else high = middle;
      }
      if (low === this.size || this.idAt(low) !== id) continue;
      const { positions } = this.pages[Math.floor(low / PAGE)]!;
      const slot = (low % PAGE) * 2;
      path.push(positions[slot]! / 1e7, positions[slot + 1]! / 1e7);
    }
    return path;
  }
}
