import { MAX_LABEL_CHARS, type PaymentMethod } from '@field-service/domain';
import { useState, type ReactNode } from 'react';
import { AmountField } from '@/components/money/AmountField';
import { readAmount } from '@/components/money/readAmount';
import { Field, FormError } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import { MethodRows } from './MethodRows';

const t = wordsOf('money');

interface Typed {
  amount: string;
  method: PaymentMethod | null;
  reference: string;
}

/** What is entered for a payment or a refund. */
export function usePaymentEntry(firstAmount: string) {
  const { currency } = useAccount().company;
  const [typed, setTyped] = useState<Typed>({ amount: firstAmount, method: null, reference: '' });
  const [checked, setChecked] = useState(false);
  const amount = readAmount(typed.amount, currency, { allowZero: false });

  /** Points out what is missing, or else gives the terms. */
  function check() {
    setChecked(true);
    const { method, reference } = typed;
    return amount.minor !== null && method
      ? { amount: amount.minor, method, reference: reference.trim() }
      : null;
  }
  const edit = (patch: Partial<Typed>) => setTyped((before) => ({ ...before, ...patch }));
  return { typed, amount, checked, edit, check };
}

interface Props {
  entry: ReturnType<typeof usePaymentEntry>;
  methodNeeded: string;
  /** Beneath the amount. */
  children?: ReactNode;
}

export function PaymentFields({
  entry: { typed, amount, checked, edit },
  methodNeeded,
  children,
}: Props) {
  return (
    <>
      <AmountField
        label={t('payment.amount')}
        value={typed.amount}
        onChangeText={(text) => edit({ amount: text })}
        amount={amount}
        checked={checked}
      />
      {children}
      {checked && !typed.method && <FormError>{methodNeeded}</FormError>}
      <MethodRows value={typed.method} onChange={(method) => edit({ method })} />
      <Field
        label={t('payment.reference')}
        value={typed.reference}
        onChangeText={(reference) => edit({ reference })}
        maxLength={MAX_LABEL_CHARS}
      />
    </>
  );
}
