import { standingSignature } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { ChangeStatusTile } from '@/components/status/StatusActions';
import { ActionTile, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenIfGoingAhead } from '@/hooks/useOpenIfGoingAhead';
import { wordsOf } from '@/i18n';

const t = wordsOf(['job', 'fieldwork', 'money']);

export function JobActionTiles({ detail }: { detail: JobDetail }) {
  const { paymentsEnabled } = useAccount().company;
  const navigation = useNavigation();
  const { job, signatures } = detail;
  const jobId = job.id;
  const isDelivery = job.type === 'delivery';
  const signer = standingSignature(job, signatures)?.signerName;
  const { takePayment, takeSignature } = useOpenIfGoingAhead(job);
  const print = (document: 'receipt' | 'history') => () =>
    navigation.navigate('PrintPreview', { jobId, document });
  return (
    <Wrap>
      <ActionTile
        icon="barcode-outline"
        label={t(isDelivery ? 'fieldwork:delivery.enterSerials' : 'correctSerial')}
        onPress={() => navigation.navigate('SerialEntry', { jobId })}
      />
      {paymentsEnabled && (
        <ActionTile
          icon="cash-outline"
          tone="success"
          label={t('money:payment.take')}
          onPress={() => void takePayment()}
        />
      )}
      {isDelivery && (
        <ActionTile
          icon="pencil-outline"
          tone="info"
          label={t('fieldwork:delivery.captureSignature')}
          hint={signer && t('fieldwork:delivery.signedBy', { name: signer })}
          onPress={() => void takeSignature()}
        />
      )}
      <ChangeStatusTile detail={detail} />
      <ActionTile
        icon="receipt-outline"
        tone="neutral"
        label={t('printReceipt')}
        onPress={print('receipt')}
      />
      {!isDelivery && (
        <ActionTile
          icon="print-outline"
          tone="neutral"
          label={t('printHistory')}
          onPress={print('history')}
        />
      )}
    </Wrap>
  );
}
