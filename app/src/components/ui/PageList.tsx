import type { ReactNode } from 'react';
import { RefreshControl, type FlatListProps } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { Box } from './primitives';
import { VirtualList } from './VirtualList';

interface Props<Item> extends FlatListProps<Item> {
  /** Scrolls away with the list, so that large text never squeezes the rows out. */
  above?: ReactNode;
  /** Leaves a gap between rows, for cards. */
  spaced?: boolean;
}

/** A virtualised list that fills a page, inside its gutters. `onRefresh` gives it pull to refresh. */
export function PageList<Item>({ above, spaced, onRefresh, refreshing, ...list }: Props<Item>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <VirtualList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
      // Android would close a sheet along with its row when the keyboard pushes that out of view.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={spaced ? Gap : undefined}
      ListHeaderComponent={above ? <Box style={styles.above}>{above}</Box> : null}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refreshing === true}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        ) : undefined
      }
      {...list}
    />
  );
}

function Gap() {
  return <Box style={useStyles().gap} />;
}

const useStyles = createStyles(({ space }) => ({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  above: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  gap: { height: space.md },
}));
