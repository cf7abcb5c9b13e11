export { NO_ROAD } from './block';
export { mapInSlices, type Clock } from './clock';
export { openLane } from './lane';
export type { LegIndex, RoadSeconds } from './legIndex';
export { openLegSupply, type LegSupply, type SupplyPorts } from './legSupply';
export type { TextStore } from './pieces';
export { alongCurve, flatten } from './plane';
export { pointAt, spotOf } from './spot';
