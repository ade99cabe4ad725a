import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { ListRenderItem } from 'react-native';
import type { MatchEvent, MatchRecord } from '@domain/match/types';
import { layout } from '../theme';
import { EventItem } from './EventItem';

interface EventListProps {
  record: MatchRecord;
  header?: ReactElement;
  emptyContent?: ReactElement;
  /** Without it, the list is read-only. */
  onEdit?: (event: MatchEvent) => void;
}

/** The event log, newest first. */
export function EventList({
  record: { events, formatSnapshot, homeName, awayName },
  header,
  emptyContent,
  onEdit,
}: EventListProps): ReactNode {
  const listRef = useRef<FlatList<MatchEvent>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollToNewest = useEffectEvent(() => {
    if (isScrolled) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  });
  useEffect(() => scrollToNewest(), [events.length]);

  const newestFirst = useMemo(() => [...events].reverse(), [events]);
  const renderEvent = useCallback<ListRenderItem<MatchEvent>>(
    ({ item }) => (
      <EventItem
        event={item}
        rules={formatSnapshot}
        homeName={homeName}
        awayName={awayName}
        onEdit={onEdit}
      />
    ),
    [awayName, formatSnapshot, homeName, onEdit],
  );

  return (
    // FlashList recycles views out of order when rows are prepended, and
    // screen readers follow view order.
    <FlatList
      ref={listRef}
      data={newestFirst}
      renderItem={renderEvent}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      initialNumToRender={7}
      // Few mounted rows keep a save fast. Scrolling needs rows rendered well
      // ahead, because the list adds them at low priority.
      windowSize={isScrolled ? 21 : 2}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      tabIndex={0}
      style={layout.fill}
      testID="event-list"
    />
  );
}
