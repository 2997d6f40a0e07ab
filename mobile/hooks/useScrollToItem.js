import { useCallback, useRef } from 'react';
import { space } from '../styles/theme.js';

/** Scrolls a Screen to a card. Give `scrollRef` to the Screen, and call `onPlaced(id, view)` as each card's ref. */
export function useScrollToItem() {
  const scrollRef = useRef(null);
  const cards = useRef(new Map());
  const onPlaced = useCallback((id, view) => void cards.current.set(id, view), []);
  // Measured a frame later, once the reminders above it have taken their room.
  const scrollTo = ({ id }) =>
    requestAnimationFrame(() =>
      cards.current
        .get(id)
        ?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
          scrollRef.current.scrollTo({ y: y - space.md }),
        ),
    );
  return { scrollRef, onPlaced, scrollTo };
}
