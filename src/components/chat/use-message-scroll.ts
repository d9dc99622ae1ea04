import { useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { MessageRow } from './message-rows';

const ROW_MEASUREMENT_DELAY_MS = 100;

type ScrollFailureHandler = FlatListProps<MessageRow>['onScrollToIndexFailed'];

/** Scrolls to the card of `orderId` once it has loaded, and to each message that the user sends. */
export function useMessageScroll(rows: MessageRow[], orderId: string | undefined) {
  const listRef = useRef<FlatList<MessageRow>>(null);
  const revealedOrderId = useRef<string>(undefined);
  const cardIndex = rows.findIndex(({ key }) => key === orderId);
  const unsentKey = rows[0]?.type === 'unsent' ? rows[0].key : undefined;

  useEffect(() => {
    if (unsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [unsentKey]);

  useEffect(() => {
    if (cardIndex < 0 || revealedOrderId.current === orderId) return;
    revealedOrderId.current = orderId;
    listRef.current?.scrollToIndex({ index: cardIndex, viewPosition: 0.5, animated: false });
  }, [cardIndex, orderId]);

  // The list measures only the rows near its position, so it moves to an estimate first.
  const retryScroll: ScrollFailureHandler = ({ index, averageItemLength }) => {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(
      () => listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
      ROW_MEASUREMENT_DELAY_MS,
    );
  };

  return { listRef, retryScroll };
}
