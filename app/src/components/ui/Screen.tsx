import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { FormScroll } from './FormScroll';
import { KeyboardSafe } from './KeyboardSafe';
import { Box } from './primitives';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /**
   * `scroll` pads and scrolls the children. `fill` leaves that to them (a list, a pad). `tabs` also
   * leaves the bottom inset to the tab bar, and `wide` takes the whole width (a map).
   */
  layout?: 'scroll' | 'fill' | 'tabs' | 'wide';
}

/** The outermost view of a route. The pages inside a tab navigator do not have one of their own. */
export function Screen({ header, children, footer, layout = 'scroll' }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: layout === 'tabs' ? 0 : bottom,
  };
  return (
    <KeyboardSafe style={styles.page}>
      <Box role="main" style={[styles.fill, layout !== 'wide' && styles.column, insets]}>
        {header}
        <Box style={styles.fill}>
          {layout === 'scroll' ? <FormScroll>{children}</FormScroll> : children}
        </Box>
        {footer ? <Box style={styles.footer}>{footer}</Box> : null}
      </Box>
    </KeyboardSafe>
  );
}

const useStyles = createStyles(({ colors, size, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
