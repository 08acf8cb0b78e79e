import { formatMoney, lineAmount, taxedAmount, type Intent } from '@field-service/domain';
import type { QueueItem } from '@field-service/sync';
import type { IconName } from '@/components/ui';
import { i18n, wordsOf } from '@/i18n';
import { billWording } from './describeBillChange';
import { plainName } from '@/i18n/plainName';

type Described = Pick<QueueItem, 'intent' | 'facts' | 'jobNumber'>;
type Wording = [icon: IconName, what: string, words?: string | null];

const t = wordsOf('sync', 'change');

const orCorrected = (what: string, replacesId?: string | null) =>
  replacesId ? t('corrected', { what }) : what;

function lineWording({ payload }: Intent<'addChargeLine'>, currency: string): Wording {
  const amount = lineAmount(payload.quantity ?? 1, payload.unitPrice);
  const { gross } = taxedAmount({ ...payload, amount, purchase: null });
  const what = t(gross < 0 ? 'discount' : payload.kind, {
    amount: formatMoney(Math.abs(gross), currency),
  });
  const icon = payload.kind === 'cost' ? 'wallet-outline' : 'pricetag-outline';
  return [icon, orCorrected(what, payload.replacesId), payload.description];
}

function voidedName({ facts }: Described, currency: string): string {
  if (facts?.kind !== 'void') return t('entry');
  const { of, amount } = facts.detail;
  if (of === 'part' || of === 'visit') return t('entry');
  return of === 'note' || of === 'photo'
    ? t(of)
    : t(of, { amount: formatMoney(amount ?? 0, currency) });
}

function wording(change: Described, currency: string): Wording {
  const { intent, facts } = change;
  const { kind, payload } = intent;
  switch (kind) {
    case 'addNote':
      return ['create-outline', orCorrected(t('note'), payload.replacesId), payload.text];
    case 'addChargeLine':
      return lineWording(intent, currency);
    case 'addDiscount':
    case 'voidDiscount':
    case 'addRefund':
    case 'setVisit':
    case 'fitPart':
    case 'removePart':
      return billWording(intent, currency);
    case 'addPayment': {
      const amount = formatMoney(payload.amount, currency);
      return ['card-outline', t('payment', { amount }), payload.reference];
    }
    case 'voidAttachment':
    case 'voidNote':
    case 'voidChargeLine':
    case 'voidPayment':
      return ['ban-outline', t('voided', { what: voidedName(change, currency) }), payload.reason];
    case 'setStatus':
      return [
        'flag-outline',
        t('status', { status: i18n.t(`status.${payload.status}`) }),
        payload.reason,
      ];
    case 'setClaimRef':
      return ['shield-checkmark-outline', i18n.t('notes:claim.label'), payload.claimRef];
    case 'setJobSerial':
      return ['barcode-outline', t('serial', { count: 1 }), payload.serial];
    case 'setLineSerials': {
      const serials = payload.serials.map(({ serial }) => serial);
      return ['barcode-outline', t('serial', { count: serials.length }), serials.join(', ')];
    }
    case 'addOrder':
      return ['cart-outline', t('order')];
    case 'assignPart': {
      const description = facts?.kind === 'part' ? facts.detail.description : null;
      return ['cog-outline', t('part', { qty: payload.qty, code: payload.partId }), description];
    }
    case 'addAttachment':
      return [
        'image-outline',
        t(payload.kind === 'signature' ? 'signatureImage' : payload.kind),
        payload.caption,
      ];
    case 'setCaption':
      return ['image-outline', t('caption'), payload.caption];
    case 'addSignature':
      return ['pencil-outline', t('signature'), payload.signerName];
    case 'addEstimateLine':
      return ['reader-outline', i18n.t(`estimate:change.${kind}`), payload.description];
    case 'removeEstimateLine':
    case 'acceptEstimate':
    case 'declineEstimate':
      return ['reader-outline', i18n.t(`estimate:change.${kind}`)];
    case 'setTracking':
      return ['navigate-outline', t(payload.trackingEnabled ? 'trackingOn' : 'trackingOff')];
    case 'setPayments':
      return ['card-outline', t(payload.paymentsEnabled ? 'paymentsOn' : 'paymentsOff')];
  }
}

/** A payload that another release queued may not be of the shape that this one words. */
function wordingOrName(change: Described, currency: string): Wording {
  try {
    const [icon, what, words] = wording(change, currency);
    return [icon, what, words];
  } catch {
    return ['document-outline', plainName(change.intent.kind)];
  }
}

/** A change as its author would name it: "Charge £48.00, job 1042", and their own words. */
export function describeChange(change: Described, currency: string) {
  const [icon, what, words] = wordingOrName(change, currency);
  const { jobNumber: number } = change;
  return { icon, what, title: number === null ? what : t('onJob', { what, number }), words };
}
