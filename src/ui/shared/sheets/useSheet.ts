import { useContext, useEffect, useMemo, useState } from 'react';
import { guardTaps, SHEET_SCOPE, TapScopeContext } from '../hooks/useTapGuard';

export interface SheetController<Step> {
  /** Stays set while the sheet slides out. Null once it is unmounted. */
  step: Step | null;
  isOpen: boolean;
  /** Opens the sheet, or changes the step of the open sheet. */
  showStep(step: Step): void;
  closeSheet(): void;
  /** Calls `callback`, which can navigate, once no sheet is mounted. */
  closeSheetThen(callback: () => void): void;
  unmountSheet(): void;
}

/** The returned functions keep their identity across renders. */
export function useSheet<Step>(): SheetController<Step> {
  const screenScope = useContext(TapScopeContext);
  const [step, setStep] = useState<Step | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [pending, setPending] = useState<{ callback: () => void } | null>(null);

  useEffect(() => {
    if (pending && step === null) {
      setPending(null);
      pending.callback();
    }
  }, [pending, step]);

  const actions = useMemo(() => {
    function closeSheet(): void {
      guardTaps(screenScope);
      setIsOpen(false);
    }

    return {
      showStep(nextStep: Step) {
        guardTaps(SHEET_SCOPE);
        setStep(nextStep);
        setIsOpen(true);
      },
      closeSheet,
      closeSheetThen(callback: () => void) {
        setPending({ callback });
        closeSheet();
      },
      unmountSheet() {
        setStep(null);
        setIsOpen(false);
      },
    };
  }, [screenScope]);
  return { step, isOpen, ...actions };
}
