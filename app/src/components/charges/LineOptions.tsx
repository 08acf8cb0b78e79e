import { BILL_TO, CATEGORIES, MAX_QUANTITY } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Segments, Stepper, Text, ToggleRow, Wrap } from '@/components/ui';
import { createStyles } from '@/theme';
import type { LineForm } from './lineForm';

const QUARTER_HOUR = 0.25;

interface Props {
  form: LineForm;
  quantity: number | null;
  edit: (patch: Partial<LineForm>) => void;
}

/** All that most lines leave as it is. */
export function LineOptions({ form, quantity, edit }: Props) {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const { mode, category, taxable } = form;
  const step = category === 'labour' ? QUARTER_HOUR : 1;
  const isPercent = mode === 'discount' && form.isPercent;
  return (
    <>
      {!isPercent && (
        <Stepper
          label={t('line.quantity')}
          value={quantity ?? 1}
          step={step}
          min={step}
          max={MAX_QUANTITY}
          onChange={(value) => edit({ quantity: String(value) })}
        >
          <Field
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            style={styles.quantity}
            label={t('line.quantity')}
            value={form.quantity}
            onChangeText={(typed) => edit({ quantity: typed })}
            error={quantity === null ? t('line.badQuantity') : null}
          />
        </Stepper>
      )}
      {mode !== 'discount' && (
        <Wrap role="group" aria-label={t('category.label')}>
          {CATEGORIES.filter((each) => each !== 'discount').map((each) => (
            <Chip
              key={each}
              label={t(`category.${each}`)}
              selected={each === category}
              onPress={() => edit({ category: each })}
            />
          ))}
        </Wrap>
      )}
      {mode !== 'cost' && !isPercent && (
        <>
          <ToggleRow
            label={t('line.taxable', { rate: form.taxRate })}
            value={taxable}
            onChange={(value) => edit({ taxable: value })}
          />
          <ToggleRow
            label={t('line.taxIncluded')}
            disabled={!taxable}
            value={form.taxIncluded}
            onChange={(value) => edit({ taxIncluded: value })}
          />
        </>
      )}
      {mode !== 'cost' && (
        <>
          <Text variant="label">{t('billTo.label')}</Text>
          <Segments
            label={t('billTo.label')}
            options={BILL_TO.map((value) => ({ value, label: t(`billTo.${value}`) }))}
            value={form.billTo}
            onChange={(billTo) => edit({ billTo })}
          />
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  quantity: { flex: 1, marginHorizontal: space.sm },
}));
