import { PAYMENT_METHODS, type PaymentMethod } from '@field-service/domain';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { methodName } from '@/utils/wordEntry';
import { methodIcon } from './methods';

const t = wordsOf('money');

interface Props {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
}

export function MethodRows({ value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('payment.method')} style={styles.rows}>
      {PAYMENT_METHODS.map((method) => {
        const isChosen = method === value;
        const color = isChosen ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(method)}
            style={[styles.row, isChosen && styles.chosen]}
          >
            <Icon name={methodIcon(method)} color={color} />
            <Text variant="label" color={color} style={styles.name}>
              {methodName(method)}{' '}
              {method === 'card' && (
                <Text variant="caption" color={color}>
                  {t('payment.cardHint')}
                </Text>
              )}
            </Text>
            <Icon name={isChosen ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  rows: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
  chosen: { backgroundColor: colors.primary },
  name: { flex: 1 },
}));
