import { useCallback, useState } from 'react';

export interface PadDigits {
  digits: string;
  /** False until the user has changed the initial value. */
  isEdited: boolean;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  /** Shows `digits`, which the next digit replaces. */
  replaceDigits(digits: string): void;
}

/** Holds the digits of a pad. The first digit typed replaces the value shown. */
export function usePadDigits(
  initialDigits: string,
  maxLength: number,
): PadDigits {
  const [entry, setEntry] = useState<{ digits: string; isTyped: boolean }>();
  const digits = entry?.digits ?? initialDigits;
  const appendDigit = useCallback(
    (digit: string) =>
      setEntry(current => ({
        digits: ((current?.isTyped ? current.digits : '') + digit)
          .replace(/^0+(?=.)/, '')
          .slice(0, maxLength),
        isTyped: true,
      })),
    [maxLength],
  );
  return {
    digits,
    isEdited: entry !== undefined,
    appendDigit,
    deleteDigit: () => setEntry({ digits: digits.slice(0, -1), isTyped: true }),
    replaceDigits: nextDigits =>
      setEntry({ digits: nextDigits, isTyped: false }),
  };
}
