import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Two presses closer together than this, in time and position, are one. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 32;

/** The shorter interval of a button that is often pressed twice on purpose. */
export const REPEAT_INTERVAL_MS = 300;

export interface TouchPoint {
  x: number;
  y: number;
  timestampMs: number;
}

interface Press extends TouchPoint {
  controlId: string;
  repeatIntervalMs: number;
}

/** Increases with each ignored press. Only the notice subscribes to it. */
export const useIgnoredPressCount = create(() => 0);

let lastPress: Press | null = null;

/** Returns null for a keyboard or screen reader press, which has no position. */
export function getTouchPoint(
  event?: GestureResponderEvent,
): TouchPoint | null {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) {
    return null;
  }
  // `timestamp` is the touch's own time on a phone, and `timeStamp` in the DOM.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, timestampMs: timestamp };
}

function isDoubleTap(
  point: TouchPoint,
  controlId: string,
  repeatIntervalMs: number,
): boolean {
  if (!lastPress) {
    return false;
  }
  const intervalMs = Math.abs(point.timestampMs - lastPress.timestampMs);
  return controlId === lastPress.controlId
    ? intervalMs < Math.max(repeatIntervalMs, lastPress.repeatIntervalMs)
    : intervalMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(point.x - lastPress.x, point.y - lastPress.y) <=
          DOUBLE_TAP_DISTANCE;
}

/** Returns whether a press counts, and remembers it if it does. */
export function acceptPress(
  point: TouchPoint | null,
  controlId: string,
  repeatIntervalMs = DOUBLE_TAP_INTERVAL_MS,
): boolean {
  if (point && isDoubleTap(point, controlId, repeatIntervalMs)) {
    useIgnoredPressCount.setState(count => count + 1, true);
    return false;
  }
  lastPress = point && { ...point, controlId, repeatIntervalMs };
  return true;
}
