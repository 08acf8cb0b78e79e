import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What is counted: the buttons are named "Decrease …" and "Increase …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** In place of the plain number: a field to type in, or the number with its unit. */
  children?: ReactNode;
}

export function Stepper({ label, value, onChange, min, max, step = 1, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // 1.1 - 1 is 0.10000000000000009 in binary; twelve digits drop the noise and nothing else.
  const move = (by: number) =>
    onChange(Math.min(max, Math.max(min, Number((value + by).toPrecision(12)))));
  return (
    <View style={styles.row}>
      <IconButton
        filled
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      {children ?? (
        <Text aria-live="polite" variant="subheading" align="center" style={styles.count}>
          {value}
        </Text>
      )}
      <IconButton
        filled
        icon="add"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: space.xxl },
}));
