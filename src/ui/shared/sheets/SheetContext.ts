import { createContext, useContext } from 'react';
import type { RefObject } from 'react';

export interface SheetContextValue {
  closeSheet(): void;
  /** What the backdrop and the back button call. The current step sets it. */
  closeHandlerRef: RefObject<() => void>;
}

export const SheetContext = createContext<SheetContextValue | null>(null);

export function useSheetContext(): SheetContextValue {
  const value = useContext(SheetContext);
  if (!value) {
    throw new Error('useSheetContext requires an enclosing Sheet');
  }
  return value;
}
