import { useIsFocused } from '@react-navigation/native';
import { FlashList as MeasuringList } from '@shopify/flash-list';
import { useRef } from 'react';

/**
 * In a browser, the rows of a screen that is under another measure nothing, so FlashList would find room
 * for all of them and draw thousands. This one leaves while it is covered, and returns to the same row.
 */
export function FlashList(props) {
  const list = useRef(null);
  const topRow = useRef(0);
  if (!useIsFocused()) return null;

  const index = Math.min(topRow.current, props.data.length - 1);
  return (
    <ListFrom
      {...props}
      ref={list}
      index={index}
      onScroll={() => (topRow.current = list.current?.getFirstVisibleIndex() ?? topRow.current)}
    />
  );
}

// FlashList reads `initialScrollIndex` again in later draws, so it is fixed here.
function ListFrom({ index, ...props }) {
  const { current: first } = useRef(index > 0 ? index : undefined);
  return <MeasuringList {...props} initialScrollIndex={first} />;
}
