import { StyleSheet } from 'react-native';

export interface ColorStyle {
  color: string;
}

/** The styles of a surface. A null `content` leaves text its own colour. */
interface Tone {
  surface: { backgroundColor: string; borderColor: string };
  content: ColorStyle | null;
}

export type ToneName =
  | 'primary'
  | 'home'
  | 'away'
  | 'yellow'
  | 'red'
  | 'amber'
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

export const BACKDROP_COLOR = '#020617';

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
  home: Tone,
  away: Tone,
): Palette {
  const { card, raised, divider, outline, text } = colors;
  return {
    ...colors,
    tones: {
      primary: home,
      home,
      away,
      yellow: createTone('#FDE047', DARK_TEXT, DARK_TEXT.color),
      red: createTone('#B01717', WHITE_TEXT),
      amber: createTone('#FBBF24', DARK_TEXT),
      outlined: createTone(card, null, outline),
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
  createTone('#075985', WHITE_TEXT),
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
  createTone('#7DD3FC', SLATE_TEXT),
);
