import {
  chargedCosts,
  doubtAbout,
  lineAmount,
  liveVersion,
  mayVoid,
  taxedAmount,
} from '@field-service/domain';
import type { ChargeLine, Intent, PayloadOf } from '@field-service/domain';
import { dearestPrice, type JobDetail } from '@field-service/sync';
import { useContext } from 'react';
import { isForEstimate, type LineForm } from '@/components/charges/lineForm';
import {
  atSameMarkup,
  correctionOf,
  costOfListed,
  followerOf,
  quotedCost,
} from '@/components/charges/linkedLines';
import type { ReadLine } from '@/components/charges/readLineForm';
import { photoIntent } from '@/components/photos/pickedPhoto';
import { useConfirm } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { ResumedDraft } from '@/context/ResumedDraft';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { useFormIds } from './useFormIds';
import { useLocalQuery } from './useLocalQuery';
import { useMoney } from './useMoney';
import { useSave } from './useSave';
import { useUndo } from './useUndo';

const t = wordsOf('money');

/** Saves a line together with what follows from it, after asking about any likely slip. */
export function useSaveLine(detail: JobDetail) {
  const { user } = useAccount();
  const { save, failure } = useSave();
  const session = useSession();
  const resumed = useContext(ResumedDraft);
  const idOf = useFormIds();
  const dearest = useLocalQuery(['dearestPrice'], dearestPrice, { topics: ['catalogue'] }) ?? 0;
  const confirm = useConfirm();
  const money = useMoney();
  const jobId = detail.job.id;
  const offerUndo = useUndo(jobId);
  const { lines } = detail.bill;

  async function isMeant({ source }: LineForm, line: ChargeLine): Promise<boolean> {
    const cost = source && liveVersion(source.id, lines);
    const twin = chargedCosts(lines, []).find((pair) => pair.cost === cost)?.charge;
    const doubt = twin ? 'repeat' : doubtAbout(line, lines, dearest, session.now());
    if (!doubt) return true;
    const { description } = twin ?? line;
    const words = { description, amount: money(taxedAmount(twin ?? line).gross) };
    return confirm({
      title: t(`line.doubt.${doubt}`, words),
      message: t(`line.doubt.${doubt}Hint`, words),
      confirmLabel: t('line.doubt.confirm'),
      cancelLabel: t('line.doubt.back'),
    });
  }

  /** The corrected cost's charge at the same mark-up, if the user wants it to follow. */
  async function askAboutCharge(charge: ChargeLine, cost: ChargeLine, corrected: ChargeLine) {
    const terms = atSameMarkup(charge, cost, corrected);
    if (corrected.amount === cost.amount && terms.description === charge.description) return null;
    const amount = lineAmount(terms.quantity, terms.unitPrice);
    const words = {
      from: money(taxedAmount(charge).gross),
      to: money(taxedAmount({ ...charge, amount }).gross),
    };
    if (!mayVoid(user, charge)) {
      await confirm({
        title: t('linked.staysTitle'),
        message: t('linked.stays', words),
        cancelLabel: null,
      });
      return null;
    }
    const follows = await confirm({
      title: t('linked.followTitle'),
      message: t('linked.follow', words),
      confirmLabel: t('linked.change', words),
      cancelLabel: t('linked.keep', words),
    });
    return follows ? terms : null;
  }

  /** A listed item's cost follows its quantity, and goes when another item is picked in its place. */
  async function consequences(form: LineForm, line: ChargeLine): Promise<Intent[]> {
    const id = (name: string) => idOf(`${form.changeId} ${name}`);
    const adding = (name: string, payload: PayloadOf<'addChargeLine'> | null): Intent[] =>
      payload
        ? [{ kind: 'addChargeLine', id: id(`${name} change`), entityId: id(name), payload }]
        : [];
    const ownCost = adding('cost', costOfListed(form, line));
    const linked = followerOf(form, detail);
    if (linked?.leader.kind !== line.kind) return ownCost;

    const { leader, follower } = linked;
    const reason = form.reason.trim();
    if (line.kind === 'cost') {
      const terms = await askAboutCharge(follower, leader, line);
      return adding('follower', terms && correctionOf(follower, reason, terms));
    }
    if (!mayVoid(user, follower)) return [];
    if (form.picked) {
      return [
        {
          kind: 'voidChargeLine',
          id: id('void'),
          entityId: follower.id,
          payload: { jobId, reason },
        },
        ...ownCost,
      ];
    }
    const { quantity } = line;
    return quantity === leader.quantity
      ? []
      : adding('follower', correctionOf(follower, reason, { quantity }));
  }

  async function saveLine(
    form: LineForm,
    { line, payload }: NonNullable<ReadLine['ready']>,
  ): Promise<boolean> {
    if (!(await isMeant(form, line))) return false;
    const isEstimate = isForEstimate(form);
    const ids = { id: form.changeId, entityId: line.id };
    const intents: Intent[] = isEstimate
      ? [{ kind: 'addEstimateLine', ...ids, payload: { ...payload, ...quotedCost(form, detail) } }]
      : [{ kind: 'addChargeLine', ...ids, payload }, ...(await consequences(form, line))];
    const receipt =
      form.receipt && line.purchase ? [photoIntent(jobId, form.receipt, 'document')] : [];
    if (!(await save([...receipt, ...intents], { clearDraft: { jobId, key: form.key } })))
      return false;
    resumed?.finish();
    // Voiding a replacement would not bring the original back, so a correction has no Undo.
    const undoable = form.replacesId ? [] : intents.map(({ entityId }) => entityId);
    if (isEstimate) offerUndo(t('line.saved.estimate'), 'removeEstimateLine', undoable);
    else offerUndo(t(`line.saved.${line.kind}`), 'voidChargeLine', undoable);
    return true;
  }
  return { saveLine, failure };
}
