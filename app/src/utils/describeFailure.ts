import { EntryRefusal, formatMoney, Refusal, type EntryProblem } from '@field-service/domain';
import { SyncFailure } from '@field-service/sync';
import { i18n } from '@/i18n';

export interface SaveFailure {
  title: string;
  message: string;
  /** What is missing, when it is a list. */
  items: string[];
}

const t = i18n.getFixedT(null, 'saving');

const isStorage = (error: unknown) => error instanceof SyncFailure && error.kind === 'device';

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
  if (error instanceof Refusal) {
    return { title, message: t('refused', { reason: error.message }), items: [] };
  }
  return {
    title,
    message: isStorage(error) ? t('storage') : i18n.t('sync:notSavedBug'),
    items: [],
  };
}

/** For work on the device that has no form: only the storage's own errors are blamed on it. */
export function describeThrown(error: unknown): string {
  return i18n.t(isStorage(error) ? 'sync:problem.device' : 'sync:problem.bug');
}
