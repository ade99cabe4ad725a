import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  CLOCK_PANEL_HEIGHTS as HEIGHTS,
  layout,
  RADII,
  SIZES,
  SPACING,
  useIsCompact,
} from '@ui/shared/theme';
import type { ClockPanelContent } from './clockPanelContent';

const LOOKS = {
  running: { tone: 'transparent', testID: 'live-clock-panel' },
  stopped: { tone: 'amber', testID: 'stoppage-banner' },
  expired: { tone: 'inverted', testID: 'live-time-up' },
  break: { tone: 'card', testID: 'live-break' },
} as const;

/** Longer text, such as `23h 00m`, does not fit one line in the largest type. */
const MAX_LARGE_DIGITS_LENGTH = 6;

interface ReadoutProps extends ClockPanelContent {
  height: number;
}

function StackedReadout({
  look,
  digits,
  headline,
  caption,
  height,
}: ReadoutProps): ReactNode {
  const isLarge =
    height >= HEIGHTS.large && digits.length <= MAX_LARGE_DIGITS_LENGTH;
  const headlineText = headline && (
    <ThemedText variant="label" numberOfLines={1}>
      {headline}
    </ThemedText>
  );
  return (
    <View style={layout.centered}>
      {look === 'break' && headlineText}
      <ThemedText variant={isLarge ? 'clock' : 'display'} testID="live-clock">
        {digits}
      </ThemedText>
      {look !== 'break' && headlineText}
      <ThemedText
        variant={headline ? 'caption' : 'body'}
        numberOfLines={1}
        testID="live-stoppage"
      >
        {caption}
      </ThemedText>
    </View>
  );
}

function InlineReadout({
  digits,
  headline,
  shortCaption,
  height,
}: ReadoutProps): ReactNode {
  const isLarge =
    height >= HEIGHTS.small && digits.length < MAX_LARGE_DIGITS_LENGTH;
  return (
    <View style={[layout.row, layout.centered]}>
      <ThemedText variant={isLarge ? 'display' : 'score'} testID="live-clock">
        {digits}
      </ThemedText>
      <View style={layout.shrink}>
        {headline && (
          <ThemedText variant="captionStrong" numberOfLines={isLarge ? 2 : 1}>
            {headline}
          </ThemedText>
        )}
        <ThemedText variant="caption" numberOfLines={1} testID="live-stoppage">
          {shortCaption}
        </ThemedText>
      </View>
    </View>
  );
}

interface ClockFaceProps extends ClockPanelContent {
  nextPeriodLabel?: string;
  onPress: () => void;
  style: ViewStyle;
}

/** Gives up height before the event list does, and picks the layout that fits. */
export const ClockFace = memo(
  ({
    nextPeriodLabel,
    onPress,
    style,
    ...content
  }: ClockFaceProps): ReactNode => {
    const { look, digits, headline, caption } = content;
    const isBreak = look === 'break';
    const buttonHeight = isBreak ? HEIGHTS.lateStart : 0;
    const preferredHeight =
      (useIsCompact() || isBreak ? HEIGHTS.medium : HEIGHTS.large) +
      buttonHeight;
    const [height = preferredHeight, setHeight] = useState<number>();
    const readoutHeight = Math.ceil(height) - buttonHeight;
    const Readout =
      readoutHeight < HEIGHTS.medium ? InlineReadout : StackedReadout;
    const isButtonInline = isBreak && readoutHeight < HEIGHTS.minimum;
    const actionLabel = isBreak
      ? `${nextPeriodLabel} has already started`
      : 'Correct the time';

    return (
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, style, { height: preferredHeight }]}
      >
        <Tappable
          role="button"
          accessibilityLabel={[headline, digits, caption, actionLabel]
            .filter(Boolean)
            .join('. ')}
          onPress={onPress}
          style={[
            styles.face,
            isBreak && styles.outlined,
            isButtonInline && layout.row,
          ]}
          {...LOOKS[look]}
        >
          {isButtonInline ? (
            <ThemedText variant="score" testID="live-clock">
              {digits}
            </ThemedText>
          ) : (
            <Readout {...content} height={readoutHeight} />
          )}
          {isBreak && (
            <Surface
              tone="outlined"
              style={[styles.button, isButtonInline && styles.inlineButton]}
              testID="live-late-start"
            >
              <ThemedText
                variant={isButtonInline ? 'captionStrong' : 'strong'}
                style={layout.centeredText}
              >
                {actionLabel}
              </ThemedText>
            </Surface>
          )}
        </Tappable>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // The factor makes it reach its minimum before the event list shrinks.
  panel: { flexShrink: 1000, minHeight: HEIGHTS.minimum },
  face: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  outlined: { borderWidth: BORDER_WIDTHS.thin },
  button: {
    ...layout.centered,
    minHeight: SIZES.control,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
  inlineButton: { flex: 1, minHeight: SIZES.badge },
});
