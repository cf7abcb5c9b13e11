import type { Point } from '@multistop/core/model';
import type { Ref } from 'react';
import type { Tone } from '@/constants/theme';

export interface MapPin extends Point {
  id: string;
  /** A stop's number, or a letter. A pin without one is a dot. */
  label: string;
  tone: Tone;
  /** Not a stop, so a tap on it leads nowhere. */
  endpoint?: boolean;
  /** Larger, on top, and never reduced to a dot. */
  prominent?: boolean;
}

export interface MapHandle {
  /** Shows all of `points`, or the served region when there are none. */
  frame(points: Point[]): void;
}

export interface MapProps {
  pins: MapPin[];
  /** What to show. The map moves there when `frameKey` changes, and is otherwise the driver's. */
  framed: Point[];
  frameKey: string;
  /** `[lon, lat]` corners. */
  polygon?: [number, number][];
  /** Marks the polygon's corners, while it is being drawn. */
  showCorners?: boolean;
  onPinPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  ref?: Ref<MapHandle>;
}
