import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRunningStoppage } from '@domain/match/timeline/buildTimeline';
import type { MatchState } from '@domain/match/types';
import { useMatchController } from '@ui/features/events';
import type { MatchProps, MatchStep } from '@ui/features/events';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import {
  BORDER_WIDTHS,
  CLOCK_PANEL_HEIGHTS,
  layout,
  RADII,
  SIZES,
  SPACING,
  useIsCompact,
} from '@ui/shared/theme';
import { getClockPanelContent } from './clockPanelContent';
import type { ClockPanelContent } from './clockPanelContent';

const LOOKS = {
  running: { tone: 'transparent', testID: 'live-clock-panel' },
  stopped: { tone: 'amber', testID: 'stoppage-banner' },
  expired: { tone: 'inverted', testID: 'live-time-up' },
  break: { tone: 'card', testID: 'live-break' },
} as const;

function getRepairStep(
  match: MatchState,
  look: ClockPanelContent['look'],
): MatchStep {
  const stoppage = getRunningStoppage(match);
  if (stoppage) {
    return { kind: 'stoppage', eventId: stoppage.id };
  }
  if (look === 'break' && match.nextPeriod) {
    return { kind: 'periodStartTime', period: match.nextPeriod.period };
  }
  return look === 'expired'
    ? { kind: 'periodEndTime', period: match.currentRun.period }
    : { kind: 'clock' };
}

interface ClockFaceProps extends ClockPanelContent {
  nextPeriodLabel?: string;
  onPress: () => void;
}

/** Gives up height before the event list does, and sizes its digits to fit. */
const ClockFace = memo(
  ({
    look,
    digits,
    headline,
    caption,
    nextPeriodLabel,
    onPress,
  }: ClockFaceProps): ReactNode => {
    const { large, medium, small, lateStart } = CLOCK_PANEL_HEIGHTS;
    const isBreak = look === 'break';
    const buttonHeight = isBreak ? lateStart : 0;
    const preferredHeight =
      (useIsCompact() || isBreak ? medium : large) + buttonHeight;
    const [height = preferredHeight, setHeight] = useState<number>();
    const faceHeight = Math.ceil(height) - buttonHeight;
    const isOneLine = faceHeight < medium;
    const stackedVariant = faceHeight < large ? 'display' : 'clock';
    const lateStartLabel = `${nextPeriodLabel} has already started`;
    const headlineText = headline && (
      <ThemedText
        variant={isOneLine ? 'captionStrong' : 'label'}
        numberOfLines={1}
      >
        {headline}
      </ThemedText>
    );

    return (
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[layout.shrink, { height: preferredHeight, minHeight: small }]}
      >
        <Tappable
          role="button"
          accessibilityLabel={[
            headline,
            digits,
            caption,
            isBreak ? lateStartLabel : 'Correct the time',
          ]
            .filter(Boolean)
            .join('. ')}
          onPress={onPress}
          style={[
            styles.face,
            isOneLine && layout.row,
            isBreak && styles.outlined,
          ]}
          {...LOOKS[look]}
        >
          {isBreak && !isOneLine && headlineText}
          <ThemedText
            variant={isOneLine ? 'score' : stackedVariant}
            testID="live-clock"
          >
            {digits}
          </ThemedText>
          {!(isBreak && isOneLine) && (
            <View style={isOneLine ? layout.shrink : layout.centered}>
              {!isBreak && headlineText}
              <ThemedText
                variant={headline || isOneLine ? 'caption' : 'body'}
                numberOfLines={1}
                testID="live-stoppage"
              >
                {caption}
              </ThemedText>
            </View>
          )}
          {isBreak && (
            <Surface
              tone="outlined"
              style={[
                styles.lateStart,
                isOneLine ? layout.fill : styles.stackedLateStart,
              ]}
              testID="live-late-start"
            >
              <ThemedText variant="strong" style={layout.centeredText}>
                {lateStartLabel}
              </ThemedText>
            </Surface>
          )}
        </Tappable>
      </View>
    );
  },
);

/** The clock in one of four looks. A tap opens the repair for that look. */
export function ClockPanel({ match }: MatchProps): ReactNode {
  const { showStep } = useMatchController();
  const content = useClockTick(nowMs => getClockPanelContent(match, nowMs));
  const openRepair = useStableCallback(() =>
    showStep(getRepairStep(match, content.look)),
  );
  return (
    <ClockFace
      {...content}
      nextPeriodLabel={match.nextPeriod?.label}
      onPress={openRepair}
    />
  );
}

const styles = StyleSheet.create({
  face: {
    ...layout.centered,
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  outlined: { borderWidth: BORDER_WIDTHS.thin },
  lateStart: {
    ...layout.centered,
    minHeight: SIZES.badge,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
  stackedLateStart: {
    alignSelf: 'stretch',
    minHeight: SIZES.control,
    marginTop: SPACING.xs,
  },
});
