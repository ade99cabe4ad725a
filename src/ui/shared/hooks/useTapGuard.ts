import { createContext, useContext, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Two taps closer together than this count as one. */
export const TAP_GUARD_MS = 300;

const APP_SCOPE = 'app';

/** The scope of the open sheet. Only one sheet is open at a time. */
export const SHEET_SCOPE = 'sheet';

/**
 * Identifies the enclosing screen or sheet. Guarding only the scope under the
 * finger spares the covered controls two renders for each tap.
 */
export const TapScopeContext = createContext(APP_SCOPE);

const useGuardedIds = create<readonly string[]>(() => []);
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Disables the control or the scope `id` for `TAP_GUARD_MS`. */
export function guardTaps(id: string): void {
  clearTimeout(releaseTimer);
  useGuardedIds.setState(ids => [...ids, id], true);
  releaseTimer = setTimeout(
    () => useGuardedIds.setState([], true),
    TAP_GUARD_MS,
  );
}

export function useIsGuarded(controlId?: string): boolean {
  const scopeId = useContext(TapScopeContext);
  return useGuardedIds(ids =>
    ids.some(id => id === APP_SCOPE || id === scopeId || id === controlId),
  );
}

/** Guards the enclosing scope at mount and whenever `value` changes. */
export function useGuardOnChange(value: unknown): void {
  const scopeId = useContext(TapScopeContext);
  useLayoutEffect(() => guardTaps(scopeId), [scopeId, value]);
}
