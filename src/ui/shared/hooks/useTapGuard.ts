import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Two taps closer together than this count as one. */
export const TAP_GUARD_MS = 300;

const ALL_CONTROLS = '*';

const useGuardedId = create<string | null>(() => null);
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Disables the control `controlId` for `TAP_GUARD_MS`. */
export function guardControl(controlId: string): void {
  clearTimeout(releaseTimer);
  useGuardedId.setState(controlId);
  releaseTimer = setTimeout(() => useGuardedId.setState(null), TAP_GUARD_MS);
}

export function useIsGuarded(controlId = ALL_CONTROLS): boolean {
  return useGuardedId(id => id === ALL_CONTROLS || id === controlId);
}

/** Guards every control at mount and whenever `value` changes. */
export function useGuardOnChange(value: unknown): void {
  useLayoutEffect(() => guardControl(ALL_CONTROLS), [value]);
}
