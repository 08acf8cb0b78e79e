import { EntryRefusal, formatMoney, Refusal, type EntryProblem } from '@field-service/domain';
import { i18n } from '@/i18n';

export interface SaveFailure {
  title: string;
  message: string;
  /** What is missing, when it is a list. */
  items: string[];
}

const t = i18n.getFixedT(null, 'saving');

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
  const message = error instanceof Refusal ? t('refused', { reason: error.message }) : t('storage');
  return { title, message, items: [] };
}
