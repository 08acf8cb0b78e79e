import { discountLimit, type Intent } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { DraftState } from '@/components/drafts/DraftState';
import { Box, Button, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { useUndo } from '@/hooks/useUndo';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import type { LineForm } from './lineForm';
import type { DiscountOffer } from './readDiscount';

const t = wordsOf('money');

interface Props {
  detail: JobDetail;
  form: LineForm;
  offers: readonly DiscountOffer[];
  isKept: boolean;
  /** Points out what is missing, and says whether the form can be saved. */
  check: () => boolean;
  onSaved: () => void;
}

/** The button that saves a new discount also says whether its number is a percentage or an amount. */
export function DiscountFooter({ detail, form, offers, isKept, check, onSaved }: Props) {
  const { company } = useAccount();
  const { save, failure } = useSave();
  const jobId = detail.job.id;
  const offerUndo = useUndo(jobId);
  const idOf = useFormIds();
  const money = useMoney();
  const styles = useStyles();

  async function submit({ discount }: DiscountOffer) {
    if (!check()) return;
    const { id: entityId, billTo, percent, amount, reason: description, replacesId } = discount;
    const reason = form.reason.trim() || description;
    const fixedLine = detail.chargeLines.find(({ id }) => id === replacesId);
    const correction = replacesId && !fixedLine && { replacesId, reason };
    const payload = { jobId, billTo, percent, amount, description, ...correction };
    const intents: Intent[] = [{ kind: 'addDiscount', id: form.changeId, entityId, payload }];
    if (fixedLine) {
      intents.unshift({
        kind: 'voidChargeLine',
        id: idOf('void'),
        entityId: fixedLine.id,
        payload: { jobId, reason },
      });
    }
    if (!(await save(intents, { clearDraft: { jobId, key: form.key } }))) return;
    onSaved();
    offerUndo(t('line.saved.discount'), 'voidDiscount', replacesId ? [] : [entityId]);
  }
  function outcomeOf({ discount, worth, balance }: DiscountOffer): string {
    if (worth === 0) return t('discount.nothingYet');
    return discount.billTo === 'customer'
      ? t('discount.newBalance', { amount: money(balance) })
      : t('discount.offClaim', { amount: money(worth) });
  }
  return (
    <>
      <DraftState failure={failure} isKept={isKept} />
      {offers.length === 0 ? (
        <Button pill label={t('line.save.discount')} onPress={check} />
      ) : (
        <Wrap style={styles.offers}>
          {offers.map((offer) => (
            <Box key={offer.discount.amount === null ? 'percent' : 'amount'} style={styles.offer}>
              {offer.isOverLimit && (
                <Text variant="caption" tone="warning" align="center">
                  {t('discount.overLimit', { limit: discountLimit(company) })}
                </Text>
              )}
              <Text variant="caption" color="muted" align="center">
                {outcomeOf(offer)}
              </Text>
              <Button
                pill
                compact={offers.length > 1}
                label={t('discount.take', { size: offer.size })}
                onPress={() => submit(offer)}
              />
            </Box>
          ))}
        </Wrap>
      )}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  offers: { alignItems: 'flex-end' },
  offer: { flex: 1, gap: space.xs },
}));
