import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { isTeamEvent } from '@domain/match/events/MatchEvent';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import type { MatchState } from '@domain/match/types';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { layout } from '@ui/shared/theme';
import { EventDivider, EventItem } from './EventItem';
import { getDividerText, getItemContent } from './eventRowContent';

interface EventListProps {
  match: MatchState;
  header?: ReactElement;
  footer?: ReactElement;
  /** Scrolls to the top when another event becomes the newest. */
  followsNewestEvent?: boolean;
  /** Without it, the list is read-only. */
  onEventPress?: (eventId: string) => void;
}

/** The event log, newest first in match order. */
export function EventList({
  match,
  header,
  footer,
  followsNewestEvent = false,
  onEventPress,
}: EventListProps): ReactNode {
  const listRef = useRef<FlatList<MatchEvent>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  // A stoppage is one row, at its start.
  const events = useMemo(
    () =>
      match.orderedEvents
        .filter(event => event.type !== 'stoppageEnd')
        .reverse(),
    [match],
  );
  const newestEventId = events[0]?.id;
  const scrollToNewest = useStableCallback(() => {
    if (isScrolled && followsNewestEvent) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  });
  useEffect(scrollToNewest, [newestEventId, scrollToNewest]);

  function renderEvent({ item: event }: { item: MatchEvent }): ReactElement {
    return isTeamEvent(event) || event.type === 'penalty' ? (
      <EventItem
        eventId={event.id}
        onPress={onEventPress}
        {...getItemContent(match, event, onEventPress !== undefined)}
      />
    ) : (
      <EventDivider
        eventId={event.id}
        onPress={event.type === 'matchTermination' ? undefined : onEventPress}
        text={getDividerText(match, event)}
      />
    );
  }

  return (
    // FlashList recycles views out of order when rows are prepended, and
    // screen readers follow view order.
    <FlatList
      ref={listRef}
      data={events}
      renderItem={renderEvent}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      initialNumToRender={8}
      // Few mounted rows keep a save fast. Scrolling needs rows rendered well
      // ahead, because the list adds them at low priority.
      windowSize={isScrolled ? 21 : 2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      tabIndex={0}
      style={layout.fill}
      testID="event-list"
    />
  );
}
