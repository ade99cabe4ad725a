import type { TextStyle } from 'react-native';

interface TextVariant {
  style: TextStyle;
  /** Upper bound of the system text size factor. */
  maxScale: number;
}

// No fontWeight: Android would look for another font file.
function createDisplayVariant(
  fontSize: number,
  lineHeight: number,
  maxScale: number,
): TextVariant {
  return {
    maxScale,
    style: {
      fontFamily: 'BarlowCondensed-Bold',
      fontVariant: ['tabular-nums'],
      fontSize,
      lineHeight,
    },
  };
}

function createSystemVariant(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '700',
): TextVariant {
  // A sentence that starts with an Arabic or Hebrew name is still English.
  const writingDirection = 'ltr';
  return {
    maxScale: 2,
    style: { fontSize, lineHeight, fontWeight, writingDirection },
  };
}

/** Text that users type needs a system variant: Barlow has no Cyrillic. */
export const TEXT_VARIANTS = {
  clock: createDisplayVariant(108, 108, 1),
  display: createDisplayVariant(64, 68, 1),
  wordmark: createDisplayVariant(52, 58, 1),
  score: createDisplayVariant(44, 46, 1),
  figure: createDisplayVariant(32, 36, 1),
  title: createDisplayVariant(27, 32, 1.2),
  label: createDisplayVariant(22, 26, 1.3),
  largeActionLabel: createDisplayVariant(21, 24, 1),
  actionLabel: createDisplayVariant(18, 20, 1),
  actionDetail: createDisplayVariant(14, 16, 1),
  narrowActionDetail: createDisplayVariant(13, 16, 1),
  largeHeading: createSystemVariant(28, 34, '700'),
  heading: createSystemVariant(19, 25, '700'),
  strong: createSystemVariant(16, 20, '700'),
  body: createSystemVariant(16, 22, '400'),
  captionStrong: createSystemVariant(14, 18, '700'),
  caption: createSystemVariant(14, 18, '400'),
};

export type TextVariantName = keyof typeof TEXT_VARIANTS;

/** Text size bound for regions that cannot scroll, such as the scoreboard. */
export const FIXED_REGION_MAX_SCALE = 1.15;

/** Text size bound for sheets, whose names are half a screen wide. */
export const SHEET_MAX_SCALE = 1.3;

/** True for a name that needs smaller type where it has half a screen or less. */
export function isLongName(name: string): boolean {
  return /.{19}|\S{11}/.test(name);
}
