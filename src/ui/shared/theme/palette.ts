import { StyleSheet } from 'react-native';
import type { KitColor } from '@domain/team/kitColors';

export interface ColorStyle {
  color: string;
}

/** The styles of a surface. A null `content` leaves text its own colour. */
interface Tone {
  surface: { backgroundColor: string; borderColor: string };
  content: ColorStyle | null;
}

export type ToneName =
  | KitColor
  | 'primary'
  | 'amber'
  | 'inverted'
  | 'outlined'
  | 'card'
  | 'raised'
  | 'transparent'
  | 'disabled';

export type TextColorName =
  'primary' | 'secondary' | 'accent' | 'warning' | 'error';

export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  raised: string;
  divider: string;
  outline: string;
  text: Record<TextColorName, ColorStyle>;
  tones: Record<ToneName, Tone>;
}

export const BACKDROP_COLOR = '#02061780';

const DARK_TEXT = createColorStyle('#111827');
const WHITE_TEXT = createColorStyle('#FFFFFF');
const SLATE_TEXT = createColorStyle('#0F172A');

function createColorStyle(color: string): ColorStyle {
  return StyleSheet.create({ text: { color } }).text;
}

function createTone(
  fill: string,
  content: ColorStyle | null,
  border = fill,
): Tone {
  const styles = StyleSheet.create({
    surface: { backgroundColor: fill, borderColor: border },
  });
  return { surface: styles.surface, content };
}

function createPalette(
  colors: Omit<Palette, 'tones'>,
  primary: Tone,
  inverted: Tone,
): Palette {
  const { isDark, card, raised, divider, outline, text } = colors;
  // A kit colour is outlined where it would merge with the background.
  const paleBorder = isDark ? undefined : outline;
  return {
    ...colors,
    tones: {
      red: createTone('#B01717', WHITE_TEXT),
      blue: createTone('#1E40AF', WHITE_TEXT),
      green: createTone('#065F46', WHITE_TEXT),
      purple: createTone('#6B21A8', WHITE_TEXT),
      black: createTone('#111827', WHITE_TEXT, isDark ? outline : undefined),
      yellow: createTone('#FDE047', DARK_TEXT, paleBorder),
      orange: createTone('#FB923C', DARK_TEXT),
      sky: createTone('#7DD3FC', DARK_TEXT),
      pink: createTone('#F9A8D4', DARK_TEXT),
      white: createTone('#FFFFFF', DARK_TEXT, paleBorder),
      primary,
      inverted,
      amber: createTone('#FBBF24', DARK_TEXT),
      outlined: createTone(raised, null, outline),
      card: createTone(card, null, divider),
      raised: createTone(raised, null, divider),
      transparent: createTone('transparent', null, divider),
      disabled: createTone('transparent', text.secondary, outline),
    },
  };
}

export const LIGHT_PALETTE = createPalette(
  {
    isDark: false,
    background: '#F9FAFB',
    card: '#FFFFFF',
    raised: '#F3F4F6',
    divider: '#E5E7EB',
    outline: '#6B7280',
    text: {
      primary: DARK_TEXT,
      secondary: createColorStyle('#374151'),
      accent: createColorStyle('#064E3B'),
      warning: createColorStyle('#78350F'),
      error: createColorStyle('#991B1B'),
    },
  },
  createTone('#065F46', WHITE_TEXT),
  createTone('#111827', createColorStyle('#FDE047')),
);

export const DARK_PALETTE = createPalette(
  {
    isDark: true,
    background: '#0F172A',
    card: '#1E293B',
    raised: '#273449',
    divider: '#334155',
    outline: '#94A3B8',
    text: {
      primary: createColorStyle('#F8FAFC'),
      secondary: createColorStyle('#CBD5E1'),
      accent: createColorStyle('#6EE7B7'),
      warning: createColorStyle('#FCD34D'),
      error: createColorStyle('#FECACA'),
    },
  },
  createTone('#34D399', SLATE_TEXT),
  createTone('#F8FAFC', SLATE_TEXT),
);
