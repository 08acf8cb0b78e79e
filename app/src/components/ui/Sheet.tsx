import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const t = wordsOf('common');

interface Props {
  title: string;
  /** Called by the close button, the scrim, Escape and Android's back. */
  onClose: () => void;
  children: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /**
   * `fit` is as tall as its content, which it pads and scrolls. `tall` does the same at full height,
   * so that nothing moves as the content changes. `fill` is full height and bare, for a list.
   */
  layout?: 'fit' | 'tall' | 'fill';
}

/** Open for as long as it is mounted, so a form inside starts afresh each time. */
export function Sheet({ title, onClose, children, footer, layout = 'fit' }: Props) {
  const { size, tightFontScale } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <Box style={[styles.above, { minHeight: top }]} />
      <SlideIn
        from={size.textArea}
        style={[styles.sheet, layout !== 'fit' && styles.tall, { paddingBottom: bottom }]}
      >
        <Box style={styles.handle} />
        <Box style={styles.head}>
          <Text
            role="heading"
            variant="heading"
            weight="heavy"
            numberOfLines={2}
            maxFontSizeMultiplier={tightFontScale}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton filled icon="close" label={t('close')} onPress={onClose} />
        </Box>
        {layout === 'fill' ? (
          <Box style={styles.fill}>{children}</Box>
        ) : (
          <FormScroll>{children}</FormScroll>
        )}
        {footer ? <Box style={styles.footer}>{footer}</Box> : null}
      </SlideIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius, size, space }) => ({
  above: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  tall: { height: '88%' },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
