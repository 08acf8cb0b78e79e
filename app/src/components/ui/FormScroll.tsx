import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { ShownErrors, submitted } from './formErrors';

/** In dp from the top of the content. */
interface Span {
  top: number;
  bottom: number;
}

function measure(node: Pick<View, 'measureLayout'>, within: View): Promise<Span> {
  return new Promise((resolve) =>
    node.measureLayout(within, (_x, top, _w, height) => resolve({ top, bottom: top + height })),
  );
}

interface Props {
  children: ReactNode;
  /** Hears whether any content lies below what is in view. */
  onMoreBelow?: (hasMore: boolean) => void;
}

/**
 * A padded, scrolling column. It keeps the focused field in view when the keyboard shrinks it, and
 * brings the first error into view when its form is submitted.
 */
export function FormScroll({ children, onMoreBelow }: Props) {
  const { size, space } = useTheme();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inView = useRef({ top: 0, height: 0, contentHeight: 0 });
  const [errors] = useState(() => new Set<Pick<View, 'measureLayout'>>());

  function note(change: Partial<typeof inView.current>) {
    const { top, height, contentHeight } = Object.assign(inView.current, change);
    onMoreBelow?.(height > 0 && top + height < contentHeight - space.gutter);
  }

  function reveal({ top, bottom }: Span) {
    const least = bottom + space.xl - inView.current.height;
    const y = Math.max(0, least, Math.min(top, inView.current.top));
    if (y !== inView.current.top) scroller.current?.scrollTo({ y });
  }

  const revealFirstError = useEffectEvent(async () => {
    const within = content.current;
    if (!within) return;
    const spans = await Promise.all([...errors].map((error) => measure(error, within)));
    const [first] = spans.sort((a, b) => a.top - b.top);
    // The field that it is about sits just above it.
    if (first) reveal({ ...first, top: first.top - size.textArea });
  });
  useEffect(() => submitted.listen(() => void revealFirstError()), []);

  function fitTo({ nativeEvent: { layout } }: LayoutChangeEvent) {
    note({ height: layout.height });
    // Android's scroll view and browsers follow the focus by themselves.
    const focused = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    if (focused && content.current) void measure(focused, content.current).then(reveal);
  }

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={(event) => note({ top: event.nativeEvent.contentOffset.y })}
      onContentSizeChange={onMoreBelow && ((_width, contentHeight) => note({ contentHeight }))}
      onLayout={fitTo}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ShownErrors value={errors}>{children}</ShownErrors>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ space }) => ({
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.gutter,
  },
}));
