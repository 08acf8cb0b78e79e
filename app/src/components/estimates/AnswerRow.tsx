import { stateOfLine, type EstimateAnswer, type Intent } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { Byline } from '@/components/job/Byline';
import { Button, IconButton, LedgerRow, Wrap } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';

const t = wordsOf('estimate');

interface Props {
  detail: JobDetail;
  answer: EstimateAnswer;
  last: boolean;
}

/** An estimate that has had its answer. A declined one can be offered again. */
export function AnswerRow({ detail, answer, last }: Props) {
  const navigation = useNavigation();
  const money = useMoney();
  const idOf = useFormIds();
  const { saveOrTell } = useSave();
  const { id, jobId, statement, agreedBy } = answer;
  const isAccepted = answer.outcome === 'accepted';
  const how = answer.signatureId === null ? 'agreedByPhone' : 'signed';
  const stillDeclined = detail.estimateLines.filter(
    (line) => statement.estimatedIds.includes(line.id) && stateOfLine(detail, line) === 'declined',
  );
  const quoted = detail.estimateLines
    .filter((line) => statement.estimatedIds.includes(line.id))
    .map(({ terms }) => terms.description);
  const offerAgain = () =>
    saveOrTell(
      stillDeclined.map((line): Intent => ({
        kind: 'addEstimateLine',
        id: idOf(`change ${line.id}`),
        entityId: idOf(`line ${line.id}`),
        payload: { ...line.terms, jobId, replacesId: line.id },
      })),
    );
  return (
    <LedgerRow
      testID="estimate-answer"
      icon={isAccepted ? 'checkmark' : 'close'}
      tone={isAccepted ? 'success' : 'neutral'}
      title={t(`answer.${isAccepted ? how : 'declined'}`, { agreedBy })}
      excerpt={answer.reason}
      subtitle={quoted.join(', ')}
      amount={money(statement.total)}
      last={last}
      trailing={
        <IconButton
          icon="print-outline"
          label={t(`printAnswered.${answer.outcome}`)}
          onPress={() =>
            navigation.navigate('PrintPreview', { jobId, document: 'estimate', rowId: id })
          }
        />
      }
    >
      <Byline authorId={answer.authorId} at={answer.createdAt} badge={detail.badges[id]} />
      {stillDeclined.length > 0 && (
        <Wrap>
          <Button compact variant="text" label={t('offerAgain')} onPress={offerAgain} />
        </Wrap>
      )}
    </LedgerRow>
  );
}
