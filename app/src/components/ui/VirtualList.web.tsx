import { createContext, useContext, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  View,
  type CellRendererProps,
  type FlatListProps,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';

/** For each row that is built, the function that tells the list where it now is. */
const Measurers = createContext(new Set<() => void>());

function Cell({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>) {
  const measurers = useContext(Measurers);
  const view = useRef<View>(null);
  useEffect(() => {
    const measure = () =>
      view.current?.measure((x, y, width, height) =>
        onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
      );
    measurers.add(measure);
    return () => void measurers.delete(measure);
  }, [measurers, onLayout]);
  return (
    <View
      ref={view}
      style={style}
      onLayout={onLayout}
      onFocus={onFocusCapture as ViewProps['onFocus']}
    >
      {children}
    </View>
  );
}

/** Tells a `FlatList` two things that a phone would tell it, and a browser does not. */
export function VirtualList<Item>(props: FlatListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const [measurers] = useState(() => new Set<() => void>());

  // A browser reads a hidden list's place as the top, and restores the true one without a word.
  // The list would come back with no rows where the user left it.
  function reportPlace() {
    const node: EventTarget | undefined = list.current?.getScrollableNode();
    node?.dispatchEvent(new Event('scroll'));
  }
  // It reports a row that is resized, but not one that is pushed along by a new row above it.
  // A list that finds no row at some offset builds every row that it has.
  const reportRows = () => measurers.forEach((measure) => measure());

  return (
    <Measurers value={measurers}>
      <FlatList
        {...props}
        ref={list}
        CellRendererComponent={Cell}
        onLayout={reportPlace}
        onContentSizeChange={reportRows}
      />
    </Measurers>
  );
}
