import { EntryRefusal, formatMoney, Refusal, type EntryProblem } from '@field-service/domain';
import { SyncFailure } from '@field-service/sync';
import { i18n, wordsOf } from '@/i18n';
import { causeOf } from './causeOf';
import { describeProblem } from './describeProblem';

export interface SaveFailure {
  title: string;
  message: string;
  /** What is missing, when it is a list. */
  items: string[];
}

const t = wordsOf('saving');

function problemMessage(problem: EntryProblem, currency: string): string {
  switch (problem.kind) {
    case 'overBalance':
      return problem.balance > 0
        ? t('overBalance', { balance: formatMoney(problem.balance, currency) })
        : t('nothingOwed');
    case 'discountTooLarge':
      return t('discountTooLarge', { charges: formatMoney(problem.charges, currency) });
    case 'overCredit':
      return t('overCredit', { credit: formatMoney(problem.credit, currency) });
    case 'statusChanged':
      return t('statusChanged', { status: i18n.t(`status.${problem.status}`) });
    case 'duplicateSerial':
      return t('duplicateSerial', { serial: problem.serial });
    case 'tooManyPhotos':
      return t('tooManyPhotos', { max: problem.max });
    default:
      return t(problem.kind);
  }
}

function missingItems(problem: EntryProblem): string[] {
  if (problem.kind !== 'deliveryIncomplete') return [];
  const { signature, serials } = problem.gaps;
  return [
    ...serials.map(({ count, productCode, description }) =>
      t('missingSerials', { count, productCode, description }),
    ),
    ...(signature ? [t('missingSignature')] : []),
  ];
}

export function describeFailure(error: unknown, currency: string): SaveFailure {
  const title = t('notSaved');
  if (error instanceof EntryRefusal) {
    const { problem } = error;
    return {
      title,
      message: problemMessage(problem, currency),
      items: missingItems(problem),
    };
  }
  if (error instanceof Refusal && error.code === 'not_understood') {
    return { title, message: i18n.t('sync:notSavedOutdated'), items: [] };
  }
  if (error instanceof Refusal) {
    return { title, message: t('refused', { reason: error.message }), items: [] };
  }
  return {
    title,
    message: causeOf(error) === 'device' ? t('storage') : i18n.t('sync:notSavedBug'),
    items: [],
  };
}

/** Why an action that has no form failed, whether on the device or at the server. */
export function describeThrown(error: unknown): string {
  if (error instanceof SyncFailure) return describeProblem(error.kind, error.message);
  return i18n.t(`sync:problem.${causeOf(error)}`);
}
