import { useCallback, useState } from 'react';

export interface SheetController<Step> {
  /** Null while the sheet is closed. */
  step: Step | null;
  /** Opens the sheet or changes its step. Null closes it. */
  showStep(step: Step | null): void;
  closeSheet(): void;
}

/** The returned functions keep their identity across renders. */
export function useSheet<Step>(): SheetController<Step> {
  const [step, showStep] = useState<Step | null>(null);
  const closeSheet = useCallback(() => showStep(null), []);
  return { step, showStep, closeSheet };
}
