import {
  formatPlainAmount,
  markedUp,
  parseQuantity,
  parseWholeNumber,
} from '@field-service/domain';
import { Chip, Field, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import type { EditLine, LineForm } from './lineForm';

const t = wordsOf('money');

interface Props {
  source: NonNullable<LineForm['source']>;
  price: string;
  edit: EditLine;
}

/** Sets the price from the cost. It is blank while the price is one that was typed instead. */
export function MarkupField({ source, price, edit }: Props) {
  const { currency } = useAccount().company;
  const money = useMoney();
  const styles = useStyles();

  function priceAt(markup: string): string {
    const number = markup.replace('%', '').trim() || '0';
    const percent = parseWholeNumber(number) === 0 ? 0 : parseQuantity(number);
    return percent === null ? '' : formatPlainAmount(markedUp(source.unitCost, percent), currency);
  }
  const markUp = (markup: string) =>
    edit({ source: { ...source, markup }, price: priceAt(markup) });
  return (
    <Wrap style={styles.row}>
      <Field
        selectTextOnFocus
        inputMode="decimal"
        prefix="%"
        style={styles.field}
        label={t('markup.label')}
        hint={t('markup.hint', { cost: money(source.unitCost) })}
        value={priceAt(source.markup) === price ? source.markup : ''}
        onChangeText={markUp}
        error={priceAt(source.markup) || price ? null : t('markup.bad')}
      />
      <Chip
        label={t('markup.none')}
        selected={price === priceAt('0')}
        onPress={() => markUp('0')}
      />
    </Wrap>
  );
}

const useStyles = createStyles(() => ({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 140 },
}));
