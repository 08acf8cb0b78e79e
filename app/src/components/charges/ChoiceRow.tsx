import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { createStyles } from '@/theme';

interface Props {
  title: string;
  note?: string;
  price: string;
  onPress: () => void;
}

/** Lower and lighter than a `LedgerRow`, so that a whole list shows at once and opens quickly. */
export function ChoiceRow({ title, note, price, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="label" style={styles.title}>
        {title}
        {note ? <Text variant="caption" color="muted">{`\n${note}`}</Text> : null}
      </Text>
      <Text align="right" style={styles.price}>
        {price}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
  price: { maxWidth: '50%' },
}));
