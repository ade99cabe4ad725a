import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { NativeScrollEvent } from 'react-native';
import { isTeamEvent } from '@domain/match/events/MatchEvent';
import type { MatchEvent } from '@domain/match/events/MatchEvent';
import type { MatchState } from '@domain/match/types';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { layout, SIZES } from '@ui/shared/theme';
import { EventDivider, EventItem } from './EventItem';
import { getDividerText, getItemContent } from './eventRowContent';

const MIN_PAGE_SIZE = 12;

interface EventListProps {
  match: MatchState;
  header?: ReactElement;
  footer?: ReactElement;
  /** Scrolls to the top when another event becomes the newest. */
  followsNewestEvent?: boolean;
  /** Without it, the list is read-only. */
  onEventPress?: (eventId: string) => void;
}

/**
 * The event log, newest first in match order. It mounts pages of rows as they
 * are scrolled to. When a row is prepended, FlatList renders every cell again,
 * and FlashList reorders its views, which screen readers follow.
 */
export function EventList({
  match,
  header,
  footer,
  followsNewestEvent = false,
  onEventPress,
}: EventListProps): ReactNode {
  const listRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  const [pageSize, setPageSize] = useState(MIN_PAGE_SIZE);
  const [pageCount, setPageCount] = useState(1);
  const mountedPageCount = useDeferredValue(pageCount, 0);
  const rowCount = mountedPageCount * pageSize;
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
    if (isScrolledRef.current && followsNewestEvent) {
      listRef.current?.scrollTo({ y: 0, animated: false });
    }
  });
  useEffect(scrollToNewest, [newestEventId, scrollToNewest]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    isScrolledRef.current = contentOffset.y > 0;
    if (!isScrolledRef.current) {
      setPageCount(1);
    } else if (
      contentSize.height - contentOffset.y <
      3 * layoutMeasurement.height
    ) {
      setPageCount(mountedPageCount + Number(rowCount < events.length));
    }
  }

  function renderEvent(event: MatchEvent): ReactElement {
    return isTeamEvent(event) || event.type === 'penalty' ? (
      <EventItem
        key={event.id}
        eventId={event.id}
        onPress={onEventPress}
        {...getItemContent(match, event, onEventPress !== undefined)}
      />
    ) : (
      <EventDivider
        key={event.id}
        eventId={event.id}
        onPress={event.type === 'matchTermination' ? undefined : onEventPress}
        text={getDividerText(match, event)}
      />
    );
  }

  return (
    <ScrollView
      ref={listRef}
      onScroll={event => handleScroll(event.nativeEvent)}
      // A page overfills the list, so that it can always be scrolled.
      onLayout={({ nativeEvent }) =>
        setPageSize(
          Math.max(
            MIN_PAGE_SIZE,
            Math.ceil(nativeEvent.layout.height / SIZES.control) + 1,
          ),
        )
      }
      scrollEventThrottle={50}
      tabIndex={0}
      style={layout.fill}
      testID="event-list"
    >
      {header}
      {events.slice(0, rowCount).map(renderEvent)}
      {rowCount >= events.length && footer}
    </ScrollView>
  );
}
