import { useMemo, useState } from 'react';
import { PRESET_FORMATS, UNSAVED_FORMAT } from '@domain/format/presets';
import type { Format, FormatRules } from '@domain/format/rulesSchema';
import { useStoreState } from '@ui/shared/StoreContext';

export interface FormatSelection {
  formats: Format[];
  selectedFormat: Format;
  selectFormat(formatId: string): void;
}

/** A format that is created while the caller is mounted becomes selected. */
export function useFormatSelection(
  initialFormatId: string | null,
  customRules: FormatRules | null,
): FormatSelection {
  const savedFormats = useStoreState(state => state.savedFormats);
  const [formatId, selectFormat] = useState(initialFormatId);
  const [previousFormats, setPreviousFormats] = useState(savedFormats);
  if (savedFormats !== previousFormats) {
    setPreviousFormats(savedFormats);
    const newestFormat = savedFormats.at(-1);
    if (
      newestFormat &&
      !previousFormats.some(({ id }) => id === newestFormat.id)
    ) {
      selectFormat(newestFormat.id);
    }
  }

  const formats = useMemo(
    () => [
      ...savedFormats,
      ...PRESET_FORMATS,
      { ...UNSAVED_FORMAT, ...customRules },
    ],
    [customRules, savedFormats],
  );
  const selectedFormat =
    formats.find(({ id }) => id === formatId) ?? PRESET_FORMATS[0];
  return { formats, selectedFormat, selectFormat };
}
