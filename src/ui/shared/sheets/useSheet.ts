import { useMemo, useRef, useState } from 'react';

export interface SheetController<Step> {
  /** Stays set while the sheet slides out. Null once it is unmounted. */
  step: Step | null;
  isOpen: boolean;
  /** Opens the sheet, or changes the step of the open sheet. */
  showStep(step: Step): void;
  closeSheet(): void;
  /** Calls `callback`, which can navigate, after the sheet has slid out. */
  closeSheetThen(callback: () => void): void;
  unmountSheet(): void;
}

/** The returned functions keep their identity across renders. */
export function useSheet<Step>(): SheetController<Step> {
  const [step, setStep] = useState<Step | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closedCallback = useRef<(() => void) | null>(null);
  const actions = useMemo(
    () => ({
      showStep(nextStep: Step) {
        closedCallback.current = null;
        setStep(nextStep);
        setIsOpen(true);
      },
      closeSheet: () => setIsOpen(false),
      closeSheetThen(callback: () => void) {
        closedCallback.current = callback;
        setIsOpen(false);
      },
      unmountSheet() {
        setStep(null);
        setIsOpen(false);
        closedCallback.current?.();
      },
    }),
    [],
  );
  return { step, isOpen, ...actions };
}
