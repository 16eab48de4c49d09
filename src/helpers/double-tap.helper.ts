export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Half of the 48 dp minimum target size, so that a tap on an adjacent control is outside it. */
const TAP_RADIUS = 24;

export interface Tap {
  pageX: number;
  pageY: number;
  /** Milliseconds from an arbitrary origin. */
  timestamp: number;
}

export function isSamePosition(firstTap: Tap, secondTap: Tap): boolean {
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  return distance <= TAP_RADIUS;
}

export function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const elapsedMs = secondTap.timestamp - firstTap.timestamp;
  return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_TIMEOUT_MS && isSamePosition(firstTap, secondTap);
}
