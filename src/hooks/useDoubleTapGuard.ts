import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
/** In points. */
const DOUBLE_TAP_DISTANCE = 24;

/** Shared by all controls: the first tap can put another screen's control under the finger. */
let lastTap = { controlId: '', time: -Infinity, x: 0, y: 0 };

/**
 * Returns a function that tells whether a tap should act, or is the second half of a double tap.
 * A control that `isRepeatable`, such as Undo, accepts its own quick repeats.
 */
export function useDoubleTapGuard(isRepeatable = false) {
  const controlId = useId();

  // The event's own time counts, because a slow render delays the handler of the second tap.
  return function acceptTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
    const tap = { controlId, time: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
    const isQuick = Math.abs(tap.time - lastTap.time) < DOUBLE_TAP_INTERVAL_MS;
    const isNear = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_DISTANCE;
    if (isQuick && (lastTap.controlId === controlId ? !isRepeatable : isNear)) return false;
    lastTap = tap;
    return true;
  };
}
