import type { Statement } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReasonSheet } from '@/components/corrections/ReasonSheet';
import { Button, DetailRow, Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useOpenIfGoingAhead } from '@/hooks/useOpenIfGoingAhead';
import { useStatement } from '@/hooks/useStatement';
import { wordsOf } from '@/i18n';
import { PhoneAgreementSheet } from './PhoneAgreementSheet';

const t = wordsOf(['estimate', 'print']);

/** The answer is to the estimate as it was when its sheet opened, whatever is downloaded meanwhile. */
interface Answering {
  how: 'phone' | 'decline';
  statement: Statement;
}

export function EstimateActions({ detail }: { detail: JobDetail }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { takeSignature } = useOpenIfGoingAhead(detail.job);
  const statement = useStatement(detail, 'estimate');
  const [answering, setAnswering] = useState<Answering | null>(null);
  if (!statement) return null;
  const jobId = detail.job.id;
  const close = () => setAnswering(null);
  return (
    <>
      <DetailRow
        strong
        testID="estimate-total"
        label={t('print:page.total.estimate')}
        value={money(statement.total)}
      />
      <Text variant="caption" color="muted">
        {t('notOwed')}
      </Text>
      <Button icon="pencil-outline" label={t('sign')} onPress={() => takeSignature('estimate')} />
      <Wrap spread>
        <Button
          compact
          variant="text"
          label={t('phone.action')}
          onPress={() => setAnswering({ how: 'phone', statement })}
        />
        <Button
          compact
          variant="text"
          label={t('decline.action')}
          onPress={() => setAnswering({ how: 'decline', statement })}
        />
        <Button
          compact
          variant="text"
          label={t('print:print')}
          aria-label={t('print')}
          onPress={() => navigation.navigate('PrintPreview', { jobId, document: 'estimate' })}
        />
      </Wrap>
      {answering?.how === 'phone' && (
        <PhoneAgreementSheet detail={detail} statement={answering.statement} onClose={close} />
      )}
      {answering?.how === 'decline' && (
        <ReasonSheet
          title={t('decline.title')}
          message={t('decline.message')}
          action={t('decline.save')}
          choices={t('decline.reasons', { returnObjects: true })}
          toIntent={(id, reason) => ({
            kind: 'declineEstimate',
            id,
            entityId: id,
            payload: { jobId, statement: answering.statement, reason },
          })}
          onClose={close}
        />
      )}
    </>
  );
}
