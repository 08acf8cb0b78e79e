import { BILL_TO, taxedAmount, type BillTo, type ChargeLine } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { Chip, FormError, Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import type { BillingChoice, PartBill } from './partFitting';

const PAYERS = [...BILL_TO, 'included'] as const;

interface Props {
  bill: PartBill;
  jobBillTo: BillTo;
  choice: BillingChoice;
  checked: boolean;
  onChange: (choice: BillingChoice) => void;
}

/** Who pays for a part that is being fitted, once it is clear that nobody has been charged for it. */
export function PartBilling({ bill, jobBillTo, choice, checked, onChange }: Props) {
  const { t } = useTranslation('money');
  const money = useMoney();
  const { candidates, existing, quantity, gross, fitting } = bill;
  const payer = choice.payer ?? jobBillTo;
  const nameOf = (line: ChargeLine) => `${line.description}, ${money(taxedAmount(line).gross)}`;
  return (
    <>
      {candidates.length > 0 && (
        <>
          <Text variant="label">{t('parts.chargedAlready')}</Text>
          <Wrap>
            {[...candidates, null].map((line) => (
              <Chip
                key={line?.id ?? 'none'}
                label={line ? t('parts.chargedAs', { line: nameOf(line) }) : t('parts.notCharged')}
                selected={choice.chargeId === (line?.id ?? null)}
                onPress={() => onChange({ ...choice, chargeId: line?.id ?? null })}
              />
            ))}
          </Wrap>
          {checked && !fitting && <FormError>{t('parts.answerNeeded')}</FormError>}
        </>
      )}
      {existing && <Text color="muted">{t('parts.covered', { line: nameOf(existing) })}</Text>}
      {fitting && quantity > 0 && (
        <>
          <Text variant="label">{t('billTo.label')}</Text>
          <Wrap role="group" aria-label={t('billTo.label')}>
            {PAYERS.map((each) => (
              <Chip
                key={each}
                label={t(`billTo.${each}`)}
                selected={each === payer}
                onPress={() => onChange({ ...choice, payer: each })}
              />
            ))}
          </Wrap>
          <Text color="muted">{t(`parts.bills.${payer}`, { amount: money(gross) })}</Text>
        </>
      )}
    </>
  );
}
