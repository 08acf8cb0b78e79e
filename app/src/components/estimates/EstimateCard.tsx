import { openEstimate } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { SectionCard } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { AnswerRow } from './AnswerRow';
import { EstimateActions } from './EstimateActions';
import { EstimateLineRow } from './EstimateLineRow';

const t = wordsOf('estimate');

/** The lines that await the customer's answer, and the answers so far. Nothing, on most jobs. */
export function EstimateCard({ detail }: { detail: JobDetail }) {
  const lines = openEstimate(detail);
  if (lines.length === 0 && detail.estimateAnswers.length === 0) return null;
  return (
    <SectionCard testID="estimate" title={t('title')} icon="reader-outline" tone="info">
      {detail.estimateAnswers.map((answer) => (
        <AnswerRow
          key={answer.id}
          detail={detail}
          answer={answer}
          last={lines.length === 0 && answer === detail.estimateAnswers.at(-1)}
        />
      ))}
      {lines.map((line) => (
        <EstimateLineRow key={line.id} detail={detail} line={line} />
      ))}
      {lines.length > 0 && <EstimateActions detail={detail} />}
    </SectionCard>
  );
}
