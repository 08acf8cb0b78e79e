import type { ReactNode } from 'react';
import { createStyles } from '@/theme';
import { Box } from './primitives';
import { VirtualList, type ListProps } from './VirtualList';

interface Props<Item> extends Omit<ListProps<Item>, 'initialNumToRender'> {
  /** Scrolls away with the list, so that large text never squeezes the rows out. */
  above?: ReactNode;
  /** For cards: it leaves a gap between them, and fewer fill a screen. */
  spaced?: boolean;
}

/** The key for rows that keep no state: a new day or search refills them, and builds no others. */
export const byPlace = (_item: unknown, index: number) => String(index);

/** A virtualised list that fills a page, inside its gutters. */
export function PageList<Item>({ above, spaced, ...list }: Props<Item>) {
  const styles = useStyles();
  return (
    <VirtualList
      initialNumToRender={spaced ? 4 : 6}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={spaced ? Gap : undefined}
      ListHeaderComponent={above ? <Box style={styles.above}>{above}</Box> : null}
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
