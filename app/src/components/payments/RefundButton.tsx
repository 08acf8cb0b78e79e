import { refundable } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import { RefundSheet } from './RefundSheet';

const t = wordsOf('money');

/** For a dispatcher, on a job that is in credit. */
export function RefundButton({ detail: { job, totals } }: { detail: JobDetail }) {
  const { user } = useAccount();
  const [isOpen, setOpen] = useState(false);
  const credit = refundable(totals);
  return (
    <>
      {user.role === 'dispatcher' && credit > 0 && (
        <Button
          compact
          variant="outline"
          icon="return-down-back-outline"
          label={t('refund.title')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <RefundSheet jobId={job.id} credit={credit} onClose={() => setOpen(false)} />}
    </>
  );
}
