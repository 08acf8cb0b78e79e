import type { QueueItem } from '@field-service/sync';
import { wordsOf } from '@/i18n';

type Refused = Pick<QueueItem, 'error' | 'stage' | 'isResolved'>;

const t = wordsOf('sync', 'refusal');

const BY_CODE = {
  invalid: 'invalid',
  forbidden: 'forbidden',
  not_found: 'notFound',
  missing_dependency: 'missingDependency',
  id_reused: 'duplicate',
  internal: 'fault',
  too_large: 'tooLarge',
  tooLarge: 'tooLarge',
} as const;

function caseOf({ error, stage, isResolved }: Refused) {
  const code = error?.code ?? '';
  if (isResolved) return 'resolved';
  if (stage === 'file') return code === 'fileLost' ? 'fileLost' : 'fileRefused';
  return code in BY_CODE ? BY_CODE[code as keyof typeof BY_CODE] : 'other';
}

/** What happened and what to do, for a driver. The server's own text follows, to read to the office. */
export function describeRefusal(item: Refused) {
  const found = caseOf(item);
  const message = found === 'fileLost' ? null : item.error?.message;
  return {
    what: t(`${found}.what`),
    wayOut: t(`${found}.wayOut`),
    detail: message && t('detail', { message }),
  };
}
