import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, distance: 14 };

/** A browser counts taps itself, and gives the count as `detail`. */
type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY'> & { detail?: number };

let last = { control: '', at: 0, pageX: 0, pageY: 0 };

/** True for the second half of a double tap whose first half put another control under the finger. */
export function isStrayTap(control: string, { pageX, pageY, detail }: Tap): boolean {
  const at = performance.now();
  const isSoon = detail === undefined ? at - last.at < DOUBLE_TAP.ms : detail > 1;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.distance;
  if (isSoon && isNear && control !== last.control) return true;
  last = { control, at, pageX, pageY };
  return false;
}
