import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KitColor } from '@domain/team/kitColors';
import type { Team } from '@domain/team/teams';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  isLongName,
  layout,
  RADII,
  SIZES,
  SPACING,
  useIsCompact,
} from '@ui/shared/theme';

interface ScoreTileProps {
  team: Team;
  name: string;
  kitColor: KitColor;
  score: number;
  caption: string;
  /** Gives the name the tile's whole width, above the score. */
  isStacked: boolean;
  /** Uses fewer lines for the name and smaller type for the score. */
  isCrowded: boolean;
}

export const ScoreTile = memo(
  ({
    team,
    name,
    kitColor,
    score,
    caption,
    isStacked,
    isCrowded,
  }: ScoreTileProps): ReactNode => {
    const hasLargeScore =
      !useIsCompact() && !isStacked && !isCrowded && score < 10;
    const smallScoreVariant = isStacked && isCrowded ? 'figure' : 'score';
    const alignment = team === 'away' && layout.endAlignedText;
    const hasOneNameLine = isCrowded && (isStacked || caption.includes('\n'));
    const nameText = (
      <ThemedText
        variant={isLongName(name) ? 'captionStrong' : 'strong'}
        numberOfLines={hasOneNameLine ? 1 : 3}
        style={alignment}
      >
        {name}
      </ThemedText>
    );
    return (
      <Surface
        tone={kitColor}
        style={[styles.tile, isStacked && styles.stacked]}
      >
        {isStacked && nameText}
        <View style={styles[team]}>
          <View style={[layout.fill, layout.shrink]}>
            {!isStacked && nameText}
            <ThemedText variant="caption" style={alignment}>
              {caption}
            </ThemedText>
          </View>
          <ThemedText
            variant={hasLargeScore ? 'display' : smallScoreVariant}
            testID={`live-score-${team}`}
          >
            {score}
          </ThemedText>
        </View>
      </Surface>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.largeBadge,
    paddingHorizontal: SPACING.md - SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
  stacked: { justifyContent: 'space-between' },
  home: { ...layout.row, gap: SPACING.xs },
  away: { ...layout.row, gap: SPACING.xs, flexDirection: 'row-reverse' },
});
