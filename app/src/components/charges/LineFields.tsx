import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AmountField } from '@/components/money/AmountField';
import { Chip, Field, Segments, Wrap } from '@/components/ui';
import type { LineForm } from './lineForm';
import { MAX_DESCRIPTION_CHARS, type ReadLine } from './readLineForm';

interface Props {
  form: LineForm;
  read: ReadLine;
  checked: boolean;
  edit: (patch: Partial<LineForm>) => void;
}

/** The two things that every line needs: what it is for, and how much. */
export function LineFields({ form, read, checked, edit }: Props) {
  const { t } = useTranslation('money');
  const priceInput = useRef<TextInput>(null);
  const { mode, description } = form;
  const isDiscount = mode === 'discount';
  const isPercent = isDiscount && form.isPercent;
  const chargeLabel = read.quantity === 1 ? 'price' : 'unitPrice';
  const priceLabel = isDiscount
    ? isPercent
      ? 'percentOff'
      : 'amountOff'
    : mode === 'cost'
      ? 'cost'
      : chargeLabel;
  return (
    <>
      <Field
        label={t(isDiscount ? 'line.discountReason' : 'line.description')}
        placeholder={isDiscount ? undefined : t('line.searchHint')}
        value={description}
        onChangeText={(typed) => edit({ description: typed })}
        maxLength={MAX_DESCRIPTION_CHARS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => priceInput.current?.focus()}
        error={checked && !description.trim() ? t('line.descriptionNeeded') : null}
      />
      {isDiscount && (
        <>
          <Wrap>
            {t('line.discountReasons', { returnObjects: true }).map((reason) => (
              <Chip
                key={reason}
                label={reason}
                selected={reason === description}
                onPress={() => edit({ description: reason })}
              />
            ))}
          </Wrap>
          <Segments
            label={t('line.discountBy')}
            options={[
              { value: false, label: t('line.byAmount') },
              { value: true, label: t('line.byPercent') },
            ]}
            value={isPercent}
            onChange={(value) => edit({ isPercent: value, quantity: '1' })}
          />
        </>
      )}
      <AmountField
        ref={priceInput}
        label={t(`line.${priceLabel}`)}
        {...(isPercent && { prefix: '%' })}
        value={form.price}
        onChangeText={(price) => edit({ price })}
        amount={read.amount}
        checked={checked}
      />
    </>
  );
}
