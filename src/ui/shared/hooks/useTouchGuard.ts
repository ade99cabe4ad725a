import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { acceptPress, getTouchPoint } from '../tapGuard';
import type { TouchPoint } from '../tapGuard';

interface TouchGuard {
  /** For `onStartShouldSetResponderCapture`. It never claims the touch. */
  captureTouch(event: GestureResponderEvent): false;
  /** Returns whether the activation that followed the touch counts. */
  acceptTouch(): boolean;
}

/** Applies the tap guard to a control whose own event carries no position. */
export function useTouchGuard(repeatIntervalMs?: number): TouchGuard {
  const controlId = useId();
  const pointRef = useRef<TouchPoint>(null);
  return {
    captureTouch(event) {
      pointRef.current = getTouchPoint(event);
      return false;
    },
    acceptTouch() {
      const point = pointRef.current;
      pointRef.current = null;
      return acceptPress(point, controlId, repeatIntervalMs);
    },
  };
}
