import { BILL_TO, taxedAmount, type ChargeLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { totalsWith } from '@/components/charges/totalsWith';
import { OverAgreed } from '@/components/estimates/OverAgreed';
import { Chip, FormError, Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import type { BillingChoice, PartBill } from './partFitting';

const t = wordsOf('money');

const PAYERS = [...BILL_TO, 'included'] as const;

interface Props {
  bill: PartBill;
  detail: JobDetail;
  choice: BillingChoice;
  checked: boolean;
  onChange: (choice: BillingChoice) => void;
}

/** Who pays for a part that is being fitted, once it is clear that nobody has been charged for it. */
export function PartBilling({ bill, detail, choice, checked, onChange }: Props) {
  const money = useMoney();
  const { candidates, existing, charge, fitting } = bill;
  const payer = choice.payer ?? detail.job.billTo;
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
      {fitting && charge.quantity > 0 && (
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
          <Text color="muted">
            {t(`parts.bills.${payer}`, { amount: money(taxedAmount(charge).gross) })}
          </Text>
          {payer === 'customer' && (
            <OverAgreed detail={detail} total={totalsWith(detail, charge).total} />
          )}
        </>
      )}
    </>
  );
}
