// The wheel is drawn around 0,0. Angles are in degrees, clockwise from the top.

export const WHEEL_UNITS = 264;
export const VIEW_BOX = `${-WHEEL_UNITS / 2} ${-WHEEL_UNITS / 2} ${WHEEL_UNITS} ${WHEEL_UNITS}`;

export const RADIUS = { pegs: 124, outer: 114, seats: 82, inner: 48, hub: 41 } as const;

/** A wedge is stroked in its own colour with round joins, which rounds its corners by this much. */
export const CORNER = 6;
const GAP = 4;
const PEGS_WANTED = 24;

export function pointAt(radius: number, angle: number): { x: number; y: number } {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function sweepOf(seatCount: number): number {
  return 360 / Math.max(seatCount, 1);
}

/** A whole number of pegs to a seat, so that the pointer always rests between two. */
export function pegSpacing(seatCount: number): number {
  return sweepOf(seatCount) / Math.round(PEGS_WANTED / Math.max(seatCount, 1));
}

function edge(radius: number, middle: number, sweep: number, direction: 1 | -1): string {
  // An inset of one length, not one angle, keeps the gap between wedges parallel.
  const half = sweep / 2 - (Math.asin((GAP / 2 + CORNER) / radius) * 180) / Math.PI;
  const from = pointAt(radius, middle - half * direction);
  const to = pointAt(radius, middle + half * direction);
  const flags = `${half > 90 ? 1 : 0} ${direction > 0 ? 1 : 0}`;
  return `${from.x} ${from.y} A ${radius} ${radius} 0 ${flags} ${to.x} ${to.y}`;
}

export function wedgePath(index: number, seatCount: number): string {
  const sweep = sweepOf(seatCount);
  const outer = edge(RADIUS.outer - CORNER, index * sweep, sweep, 1);
  const inner = edge(RADIUS.inner + CORNER, index * sweep, sweep, -1);
  return `M ${outer} L ${inner} Z`;
}
