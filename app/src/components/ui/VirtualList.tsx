import type { ReactElement } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';
import { useTheme } from '@/theme';

export interface ListProps<Item> extends Pick<
  FlatListProps<Item>,
  'contentContainerStyle' | 'maintainVisibleContentPosition'
> {
  data: readonly Item[] | undefined;
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  /** How many rows fill a screen. They are drawn first. */
  initialNumToRender: number;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ItemSeparatorComponent?: () => ReactElement;
  onEndReached?: () => void;
  /** Gives it pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** A list that builds only the rows that are in view or near it. */
export function VirtualList<Item>({ onRefresh, refreshing = false, ...list }: ListProps<Item>) {
  const { primary } = useTheme().colors;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      // Android would close a sheet along with its row when the keyboard pushes that out of view.
      removeClippedSubviews={false}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={primary}
            colors={[primary]}
          />
        )
      }
      {...list}
    />
  );
}
