import { startTransition, useDeferredValue, useEffect, useEffectEvent } from 'react';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { Box } from './primitives';
import type { ListProps } from './VirtualList';

// A `FlatList` measures every row in script, and renders as it scrolls. A browser can say which
// rows are near the view, and keeps the reader's place by itself.

/** Rows within this of the view, above or below, are built. */
const NEAR = '150% 0px';
const SCROLLER = { flex: '1 1 0', minHeight: 0, overflow: 'hidden auto' } as const;
const COLUMN = { display: 'flex', flexDirection: 'column' } as const;

type Scroller = RefObject<HTMLDivElement | null>;

/** Tells whether an element is near the view: once it is laid out, and then at each change. */
function useNearness(scroller: Scroller, onChange: (isNear: boolean, height: number) => void) {
  const element = useRef<HTMLDivElement>(null);
  const tell = useEffectEvent((changes: IntersectionObserverEntry[]) => {
    for (const { isIntersecting, boundingClientRect: box } of changes) {
      // In a list that is behind another screen, everything is far away and has no size.
      if (box.width > 0) startTransition(() => onChange(isIntersecting, box.height));
    }
  });
  useEffect(() => {
    const observer = new IntersectionObserver(tell, { root: scroller.current, rootMargin: NEAR });
    if (element.current) observer.observe(element.current);
    return () => observer.disconnect();
  }, [scroller]);
  return element;
}

interface RowProps {
  scroller: Scroller;
  /** Any other row changes just after the frame that answers a tap. */
  isUrgent: boolean;
  children: ReactNode;
}

/** Far from the view, it is only a space of its last height. */
function Row({ scroller, isUrgent, children }: RowProps) {
  const [space, setSpace] = useState<number | null>(null);
  const element = useNearness(scroller, (isNear, height) => setSpace(isNear ? null : height));
  const later = useDeferredValue(children);
  return (
    <div ref={element} style={space === null ? COLUMN : { height: space }}>
      {space === null && (isUrgent ? children : later)}
    </div>
  );
}

function End({ scroller, onNear }: { scroller: Scroller; onNear?: () => void }) {
  return <div ref={useNearness(scroller, (isNear) => isNear && onNear?.())} />;
}

/** How many rows are in the page. Once in it, a row is not pushed out by new ones above. */
function useReach(keys: readonly string[], screenful: number) {
  const [last, setLast] = useState({ count: 0, key: '' });
  const wanted = Math.max(screenful, last.count, keys.indexOf(last.key) + 1);
  const count = Math.min(wanted, keys.length);
  const key = keys[count - 1] ?? '';
  if (count !== last.count || key !== last.key) setLast({ count, key });
  return { count, reachFurther: () => setLast({ count: count + screenful, key }) };
}

export function VirtualList<Item>({ data = [], ...list }: ListProps<Item>) {
  const { initialNumToRender: screenful, ItemSeparatorComponent: Separator } = list;
  const scroller = useRef<HTMLDivElement>(null);
  const keys = data.map(list.keyExtractor);
  const { count, reachFurther } = useReach(keys, screenful);
  return (
    <div ref={scroller} style={SCROLLER}>
      <Box style={[{ minHeight: '100%' }, list.contentContainerStyle]}>
        {list.ListHeaderComponent}
        {data.length === 0 && list.ListEmptyComponent}
        {data.slice(0, count).map((item, index) => (
          <Row key={keys[index]} scroller={scroller} isUrgent={index < screenful}>
            {Separator && index > 0 && <Separator />}
            {list.renderItem({ item, index })}
          </Row>
        ))}
        {/* A new key makes it look again, whenever there is more to show or more was shown. */}
        <End
          key={`${count} ${data.length}`}
          scroller={scroller}
          onNear={count < data.length ? reachFurther : list.onEndReached}
        />
        {list.ListFooterComponent}
      </Box>
    </div>
  );
}
