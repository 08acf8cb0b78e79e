import { currencySymbol, MAX_LABEL_CHARS, standingPercentage } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { Chip, Field, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import type { EditLine, LineForm } from './lineForm';
import { PayerSegments } from './PayerSegments';
import { discountPayer } from './readDiscount';

const t = wordsOf('money');

interface Props {
  detail: JobDetail;
  form: LineForm;
  error: string | null;
  checked: boolean;
  edit: EditLine;
}

export function DiscountFields({ detail, form, error, checked, edit }: Props) {
  const { currency } = useAccount().company;
  const { description, isPercent, price, replacesId } = form;
  const billTo = discountPayer(form);
  const standing = replacesId ? undefined : standingPercentage(billTo, detail.discounts);
  const chosen = isPercent
    ? { label: t('discount.percentOff'), prefix: '%' }
    : { label: t('discount.amountOff'), prefix: currencySymbol(currency) };
  const hasOtherPayer = detail.totals.covered !== 0 || billTo !== 'customer';
  return (
    <>
      <Field
        {...(isPercent === null ? { label: t('discount.eitherOff') } : chosen)}
        autoFocus={!price}
        selectTextOnFocus
        inputMode="decimal"
        value={price}
        onChangeText={(typed) => edit({ price: typed })}
        hint={standing && t('discount.hasPercentage', { percent: standing.percent })}
        error={checked || price.trim() ? error : null}
      />
      <Wrap>
        {t('discount.reasons', { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === description}
            onPress={() => edit({ description: reason })}
          />
        ))}
      </Wrap>
      <Field
        label={t('discount.reason')}
        hint={t('discount.reasonHint')}
        value={description}
        onChangeText={(typed) => edit({ description: typed })}
        maxLength={MAX_LABEL_CHARS}
        error={checked && !description.trim() ? t('discount.reasonNeeded') : null}
      />
      {hasOtherPayer && <PayerSegments label={t('discount.payer')} value={billTo} edit={edit} />}
    </>
  );
}
