import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormatRules } from '@domain/format/types';
import { getPlayerFields } from '@domain/match/players';
import type { MatchEvent, TeamNames } from '@domain/match/types';
import { IconBadge } from '../components/IconBadge';
import { Tappable } from '../components/Tappable';
import { ThemedText } from '../components/ThemedText';
import { layout, SIZES, SPACING } from '../theme';
import {
  EVENT_APPEARANCE,
  formatEventTime,
  getEventDetail,
  getEventTitle,
} from './eventText';

interface EventItemProps extends TeamNames {
  event: MatchEvent;
  rules: FormatRules;
  onEdit?: (event: MatchEvent) => void;
}

/** Returns the prompt for an event's missing details, or null if it has none. */
function getEditPrompt({ type }: MatchEvent): string | null {
  switch (type) {
    case 'goal':
      return 'Tap to add scorer';
    case 'subOut':
      return 'Tap to add players';
    case 'stoppageStart':
      return 'Tap to add reason';
    default:
      return getPlayerFields(type).length > 0 ? 'Tap to add player' : null;
  }
}

export const EventItem = memo(
  ({ event, rules, onEdit, ...names }: EventItemProps): ReactNode => {
    const { icon, tone } = EVENT_APPEARANCE[event.type];
    const time = formatEventTime(rules, event);
    const title = getEventTitle(names, event);
    const detail = getEventDetail(event);
    const prompt = onEdit ? getEditPrompt(event) : null;
    const subtitle = detail ?? prompt;
    const content = (
      <>
        <ThemedText variant="label" style={styles.time}>
          {time}
        </ThemedText>
        <IconBadge icon={icon} tone={tone ?? event.team ?? 'raised'} />
        <View style={layout.fill}>
          <ThemedText variant="strong">{title}</ThemedText>
          {subtitle !== null && (
            <ThemedText color={detail ? 'secondary' : 'accent'}>
              {subtitle}
            </ThemedText>
          )}
        </View>
      </>
    );

    return onEdit && prompt ? (
      <Tappable
        role="button"
        accessibilityLabel={`${time} ${title}, ${subtitle}`}
        onPress={() => onEdit(event)}
        style={styles.item}
        testID="event-item"
      >
        {content}
      </Tappable>
    ) : (
      <View accessible style={styles.item} testID="event-item">
        {content}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.playControl,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  time: { minWidth: SIZES.control, textAlign: 'right' },
});
