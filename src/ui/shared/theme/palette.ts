/** The colours of a surface. A null `content` leaves text its own colour. */
export interface Tone {
  fill: string;
  border: string;
  content: string | null;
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
  text: Record<TextColorName, string>;
  tones: Record<ToneName, Tone>;
}

export const BACKDROP_COLOR = '#020617';

const INK = '#111827';
const WHITE = '#FFFFFF';
const SLATE = '#0F172A';

function createFilledTone(fill: string, content: string, border = fill): Tone {
  return { fill, border, content };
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
      yellow: createFilledTone('#FDE047', INK, INK),
      red: createFilledTone('#B01717', WHITE),
      amber: createFilledTone('#FBBF24', INK),
      outlined: { fill: card, border: outline, content: null },
      card: { fill: card, border: divider, content: null },
      raised: { fill: raised, border: divider, content: null },
      transparent: { fill: 'transparent', border: divider, content: null },
      disabled: {
        fill: 'transparent',
        border: outline,
        content: text.secondary,
      },
    },
  };
}

export const LIGHT_PALETTE = createPalette(
  {
    isDark: false,
    background: '#F9FAFB',
    card: WHITE,
    raised: '#F3F4F6',
    divider: '#E5E7EB',
    outline: '#6B7280',
    text: {
      primary: INK,
      secondary: '#374151',
      accent: '#064E3B',
      warning: '#78350F',
      error: '#991B1B',
    },
  },
  createFilledTone('#065F46', WHITE),
  createFilledTone('#075985', WHITE),
);

export const DARK_PALETTE = createPalette(
  {
    isDark: true,
    background: SLATE,
    card: '#1E293B',
    raised: '#273449',
    divider: '#334155',
    outline: '#94A3B8',
    text: {
      primary: '#F8FAFC',
      secondary: '#CBD5E1',
      accent: '#6EE7B7',
      warning: '#FCD34D',
      error: '#FECACA',
    },
  },
  createFilledTone('#34D399', SLATE),
  createFilledTone('#7DD3FC', SLATE),
);
