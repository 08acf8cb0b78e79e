import { MAX_LABEL_CHARS, unitOf } from '@field-service/domain';
import { useRef } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { AmountField } from '@/components/money/AmountField';
import { Box, Field } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { retype } from './lineEdits';
import type { EditLine, LineForm } from './lineForm';
import type { ReadLine } from './readLineForm';

const t = wordsOf('money');

interface Props {
  form: LineForm;
  read: ReadLine;
  checked: boolean;
  edit: EditLine;
}

/** The two things that every line needs: what it is for, and how much. */
export function LineFields({ form, read, checked, edit }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const priceInput = useRef<TextInput>(null);
  const { description } = form;
  const isCost = form.mode === 'cost';
  const unit = unitOf(form);
  const isOne = unit === 'each' && read.quantity === 1;
  const per = t(`unit.per.${unit}`);
  // Until something is typed the two share a row, which leaves more of the price list in view.
  const sharesRow = !isCost && !description && !form.price && !checked && fontScale <= 1;
  return (
    <Box style={[styles.fields, sharesRow && styles.row]}>
      <Field
        style={sharesRow && styles.description}
        // A charge is mostly picked from the list, which the keyboard would hide.
        autoFocus={isCost && !description}
        label={t('line.description')}
        placeholder={t(isCost ? 'line.costSearchHint' : 'line.searchHint')}
        value={description}
        onChangeText={(typed) => edit(retype(form, { description: typed }))}
        maxLength={MAX_LABEL_CHARS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => priceInput.current?.focus()}
        error={checked && !description.trim() ? t('line.descriptionNeeded') : null}
      />
      <AmountField
        ref={priceInput}
        style={sharesRow && styles.price}
        label={
          isOne
            ? t(isCost ? 'line.cost' : 'line.price')
            : t(isCost ? 'line.costPer' : 'line.pricePer', { per })
        }
        value={form.price}
        onChangeText={(price) => edit(retype(form, { price }))}
        amount={read.amount}
        checked={checked}
      />
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  fields: { gap: space.md },
  row: { flexDirection: 'row' },
  description: { flex: 2 },
  price: { flex: 1 },
}));
