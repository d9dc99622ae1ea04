import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { MessageRow } from './message-rows';

const ROW_MEASUREMENT_DELAY_MS = 100;

type ScrollFailureHandler = FlatListProps<MessageRow>['onScrollToIndexFailed'];

/** Scrolls to the card of `orderId` once it has loaded, and to each message that the user sends. */
export function useMessageScroll(rows: MessageRow[], orderId: string | undefined) {
  const listRef = useRef<FlatList<MessageRow>>(null);
  const cardIndex = rows.findIndex(({ key }) => key === orderId);
  const latestCardIndex = useRef(cardIndex);
  const isCardMissing = orderId !== undefined && cardIndex < 0;
  const unsentKey = rows[0]?.type === 'unsent' ? rows[0].key : undefined;

  const scrollToCard = useCallback(() => {
    const index = latestCardIndex.current;
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, []);

  useEffect(() => {
    latestCardIndex.current = cardIndex;
  }, [cardIndex]);

  useEffect(() => {
    if (unsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [unsentKey]);

  useEffect(() => {
    if (orderId && !isCardMissing) scrollToCard();
  }, [orderId, isCardMissing, scrollToCard]);

  // The list measures only the rows near its position, so it moves to an estimate first.
  const retryScroll: ScrollFailureHandler = ({ index, averageItemLength }) => {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(scrollToCard, ROW_MEASUREMENT_DELAY_MS);
  };

  return { listRef, isCardMissing, retryScroll };
}
