import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  COMPACT_WINDOW_HEIGHT,
  NARROW_WINDOW_WIDTH,
  SHORT_WINDOW_HEIGHT,
} from './metrics';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import type { ColorStyle, Palette, TextColorName } from './palette';
import { TEXT_VARIANTS } from './typography';
import type { TextVariantName } from './typography';

export const ThemeContext = createContext(LIGHT_PALETTE);

/** The colour that the enclosing filled surface imposes on text and icons. */
export const ContentColorContext = createContext<ColorStyle | null>(null);

/** The enclosing region's bound on the system text size factor. */
export const MaxTextScaleContext = createContext(Infinity);

export function usePalette(): Palette {
  return useContext(ThemeContext);
}

export function useContentColor(name: TextColorName): ColorStyle {
  const palette = usePalette();
  return useContext(ContentColorContext) ?? palette.text[name];
}

export function useMaxTextScale(variant: TextVariantName): number {
  return Math.min(
    TEXT_VARIANTS[variant].maxScale,
    useContext(MaxTextScaleContext),
  );
}

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}

/** Returns a hook that gives the styles built for the current palette. */
export function defineThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
