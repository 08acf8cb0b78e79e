import { MAX_QUANTITY, unitOf } from '@field-service/domain';
import { Field, Stepper } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import type { EditLine, LineForm } from './lineForm';
import { quantityWords } from './lineWords';

const t = wordsOf('money');

const QUARTER_HOUR = 0.25;

interface Props {
  form: LineForm;
  quantity: number | null;
  checked: boolean;
  edit: EditLine;
}

export function QuantityField({ form, quantity, checked, edit }: Props) {
  const styles = useStyles();
  const unit = unitOf(form);
  const step = unit === 'hour' ? QUARTER_HOUR : 1;
  const least = form.picked?.leastQuantity ?? 0;
  const minimum = t('line.minimum', { least: quantityWords({ ...form, quantity: least }) });
  return (
    <Stepper
      label={t('line.quantity')}
      value={quantity ?? 0}
      step={step}
      min={step}
      max={MAX_QUANTITY}
      onChange={(value) => edit({ quantity: String(value) })}
    >
      <Field
        autoFocus={!form.quantity}
        selectTextOnFocus
        keyboardType="numbers-and-punctuation"
        style={styles.quantity}
        label={t(`unit.name.${unit}`)}
        value={form.quantity}
        onChangeText={(typed) => edit({ quantity: typed })}
        hint={(quantity ?? 0) < least ? minimum : undefined}
        error={quantity === null && (checked || form.quantity) ? t('line.badQuantity') : null}
      />
    </Stepper>
  );
}

const useStyles = createStyles(({ space }) => ({
  quantity: { flex: 1, marginHorizontal: space.sm },
}));
