import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { KickEvent, TeamEvent } from '@domain/match/events/MatchEvent';
import { Icon } from '@ui/shared/components/Icon';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  RADII,
  SIZES,
  SPACING,
} from '@ui/shared/theme';

export type IconEventType = (TeamEvent | KickEvent)['type'];

const EVENT_ICONS = {
  goal: 'soccer',
  penalty: 'soccer',
  subOut: 'swap-horizontal',
  corner: 'flag-triangle',
  sinBin: 'timer-sand',
} as const;

/** An event's glyph. Cards are drawn, since they keep their own colours. */
export const EventIcon = memo(
  ({ type, size }: { type: IconEventType; size?: 'md' | 'lg' }): ReactNode => {
    const styles = useStyles();
    switch (type) {
      case 'yellow':
      case 'red':
        return <View style={[styles.card, styles[type]]} />;
      case 'secondYellowRed':
        return (
          <View style={styles.pair}>
            <View style={[styles.card, styles.yellow]} />
            <View style={[styles.card, styles.red, styles.overlapping]} />
          </View>
        );
      default:
        return <Icon name={EVENT_ICONS[type]} size={size} />;
    }
  },
);

const useStyles = defineThemedStyles(({ tones }) => ({
  card: {
    width: SIZES.cardGlyphWidth,
    height: SIZES.cardGlyphHeight,
    borderRadius: RADII.glyph,
    borderWidth: BORDER_WIDTHS.control,
  },
  yellow: { ...tones.yellow.surface, borderColor: tones.yellow.content?.color },
  red: { ...tones.red.surface, borderColor: tones.red.content?.color },
  pair: { flexDirection: 'row' },
  overlapping: { marginLeft: -SPACING.sm, marginTop: SPACING.xs },
}));
