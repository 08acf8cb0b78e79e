import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { createStyles, useTheme } from '@/theme';

/** A padded, scrolling column that keeps the focused field in view when the keyboard shrinks it. */
export function FormScroll({ children }: { children: ReactNode }) {
  const { space } = useTheme();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  // Android's scroll view and browsers do this by themselves.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _w, height) => {
        const y = top + height + space.xl - layout.height;
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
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
