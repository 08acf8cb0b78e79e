import { currencySymbol } from '@field-service/domain';
import type { ComponentProps } from 'react';
import { Field } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import type { ReadAmount } from './readAmount';

interface Props extends Omit<ComponentProps<typeof Field>, 'error' | 'hint'> {
  amount: ReadAmount;
  /** After a try at saving, an empty field is an error too. */
  checked: boolean;
}

/** Shows beneath itself how the typed amount is understood, unless that would only repeat it. */
export function AmountField({ amount, checked, ...field }: Props) {
  const { currency } = useAccount().company;
  const money = useMoney();
  const symbol = currencySymbol(currency);
  const understood = amount.minor === null ? undefined : money(amount.minor);
  return (
    <Field
      inputMode="decimal"
      selectTextOnFocus
      prefix={symbol}
      hint={understood === symbol + field.value ? undefined : understood}
      error={checked || field.value.trim() ? amount.error : null}
      {...field}
    />
  );
}
