import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createStyles, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In dp. With less room than this for the words, the figures drop beneath them. */
const LEAST_WORDS_WIDTH = 110;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The user's own words, cut to two lines. */
  excerpt?: string | null;
  subtitle?: string;
  amount?: string;
  /** A small tag under the amount. */
  badge?: ReactNode;
  /** Voided: the title and amount are struck through. */
  struck?: boolean;
  /** It ends a card, so it needs no rule beneath it. */
  last?: boolean;
  onPress?: () => void;
  /** A control at the far right, outside the row's own button. */
  trailing?: ReactNode;
  /** Beneath the words, outside the row's own button, so it may hold controls. */
  children?: ReactNode;
  testID?: string;
}

export function LedgerRow(props: Props) {
  const { icon, tone, title, subtitle, amount, badge, struck, onPress } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const Main = onPress ? Touchable : Box;
  return (
    <Box testID={props.testID} style={[styles.row, props.last && styles.last]}>
      <Box style={styles.line}>
        <Main {...(onPress && { onPress })} style={styles.main}>
          <IconDisc icon={icon} tone={struck ? 'neutral' : tone} />
          <Box style={styles.columns}>
            <Box style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
              <Text variant="label" struck={struck} color={struck ? 'muted' : 'text'}>
                {title}
              </Text>
              {props.excerpt ? <Text numberOfLines={2}>{props.excerpt}</Text> : null}
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Box>
            <Box style={styles.figures}>
              {amount ? (
                <Text weight="bold" struck={struck} color={struck ? 'muted' : 'text'}>
                  {amount}
                </Text>
              ) : null}
              {badge}
            </Box>
          </Box>
        </Main>
        {props.trailing}
      </Box>
      {props.children ? <Box style={styles.more}>{props.children}</Box> : null}
    </Box>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  row: {
    gap: space.xs,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  last: { paddingBottom: 0, borderBottomWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1, flexDirection: 'row', gap: space.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '100%', gap: 2 },
  more: { gap: space.xs, marginLeft: 40 + space.md },
}));
