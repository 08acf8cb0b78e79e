import type { JobDetail } from '@field-service/sync';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Callout, Card, DetailRow, Tag, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { addressLine } from '@/utils/addressLine';
import { ClaimRefRow } from './ClaimRefRow';
import { ContactNote } from './ContactNote';
import { StatusPill } from './StatusPill';

const t = wordsOf(['job', 'fieldwork']);

export function JobHeaderCard({ detail }: { detail: JobDetail }) {
  const { formatSlot } = useDates();
  const { user } = useAccount();
  const { job, customer, assigneeName } = detail;
  const product = job.productId === null ? undefined : detail.products[job.productId];
  return (
    <Card testID="job-header">
      <Wrap spread>
        <Text weight="bold" color="primary">
          {formatSlot(job.scheduledStart, job.scheduledEnd)}
        </Text>
        <Wrap>
          <SyncBadge state={detail.badges[job.id]?.state} />
          <StatusPill status={job.status} />
        </Wrap>
      </Wrap>
      <Text variant="heading">{job.itemDescription}</Text>
      {/* A payer covers charges alone, so goods on the job must still be paid for. */}
      {job.billTo !== 'customer' && job.type !== 'delivery' && (
        <Wrap>
          <Tag tone="info" icon="shield-checkmark-outline" label={t(`coveredBy.${job.billTo}`)} />
          {detail.totals.orderLines > 0 && (
            <Text color="muted">{t('fieldwork:delivery.goodsNotCovered')}</Text>
          )}
        </Wrap>
      )}
      {customer && (
        <Card inset>
          <Text variant="subheading">{customer.name}</Text>
          <Text selectable color="mutedStrong">
            {addressLine(customer)}
          </Text>
          {customer.phoneNote ? <ContactNote note={customer.phoneNote} /> : null}
        </Card>
      )}
      {job.faultDescription ? <Callout title={t('fault')} text={job.faultDescription} /> : null}
      {product && (
        <DetailRow
          label={t('product')}
          value={
            product.description === job.itemDescription
              ? product.code
              : `${product.code} · ${product.description}`
          }
        />
      )}
      {job.type !== 'delivery' && (
        <DetailRow label={t('serial')} value={job.serial ?? t('noSerial')} />
      )}
      <ClaimRefRow detail={detail} />
      {job.assigneeId !== user.id && assigneeName ? (
        <DetailRow label={t('assignee')} value={assigneeName} />
      ) : null}
    </Card>
  );
}
