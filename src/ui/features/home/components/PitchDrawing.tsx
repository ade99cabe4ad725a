import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  RADII,
  SIZES,
  SPACING,
} from '@ui/shared/theme';

/** A decorative pitch with a whistle on the centre spot. */
export function PitchDrawing(): ReactNode {
  const styles = useStyles();
  return (
    <Surface aria-hidden tone="primary" style={styles.pitch}>
      <View style={[styles.line, styles.markings]}>
        <View style={[styles.line, styles.penaltyArea]}>
          <View style={[styles.line, styles.goalArea]} />
        </View>
        <View style={[styles.line, styles.halfwayLine]} />
        <View style={[styles.line, styles.penaltyArea, styles.mirrored]}>
          <View style={[styles.line, styles.goalArea]} />
        </View>
      </View>
      <Surface tone="primary" style={[styles.line, styles.centerCircle]}>
        <Icon name="whistle" size="xl" />
      </Surface>
    </Surface>
  );
}

const useStyles = defineThemedStyles(palette => ({
  pitch: {
    flexGrow: 1,
    minHeight: SIZES.largeControl,
    maxHeight: 2 * SIZES.largeControl,
    marginVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  line: { borderWidth: BORDER_WIDTHS.control, borderColor: palette.background },
  markings: {
    position: 'absolute',
    inset: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    opacity: 0.5,
  },
  halfwayLine: { alignSelf: 'stretch', borderLeftWidth: 0 },
  penaltyArea: {
    width: '16%',
    height: '58%',
    justifyContent: 'center',
    borderLeftWidth: 0,
  },
  goalArea: { width: '40%', height: '46%', borderLeftWidth: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
  centerCircle: {
    width: SIZES.tallControl,
    height: SIZES.tallControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
