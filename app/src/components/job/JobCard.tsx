import type { JobListing } from '@field-service/sync';
import { memo } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Box, Card, Divider, Icon, Tag, Text, Wrap, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useMoney } from '@/hooks/useMoney';
import { useOpenJob } from '@/hooks/useOpenJob';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { addressLine } from '@/utils/addressLine';
import { JobTag } from './JobTag';
import { StatusPill } from './StatusPill';

const t = wordsOf(['calendar', 'sync', 'notes']);

interface Props {
  listing: JobListing;
  /** The day that the card is listed under. Without one, the card says its own. */
  day?: string;
}

export const JobCard = memo(function JobCard({ listing, day }: Props) {
  const { formatSlot } = useDates();
  const { role } = useAccount().user;
  const money = useMoney();
  const openJob = useOpenJob();
  const styles = useStyles();
  const { job, customer, assigneeName, departed, unsent, unreadNotes } = listing;
  const address = addressLine(customer);
  // As on its print, nothing is due for goods that did not arrive. A failed repair may owe its call-out.
  const isUndelivered = job.type === 'delivery' && job.status === 'failed';
  const owed = isUndelivered || job.status === 'cancelled' ? 0 : job.outstandingBalance;
  return (
    <Card testID="job-card" onPress={() => void openJob(job.id)}>
      <Wrap spread>
        <Text variant="subheading" weight="bold" color="primary" style={styles.slot}>
          {formatSlot(job.scheduledStart, job.scheduledEnd, day)}
        </Text>
        <JobTag job={job} />
      </Wrap>
      <Box style={styles.facts}>
        <Text variant="subheading" numberOfLines={2}>
          {customer?.name}
        </Text>
        <Text numberOfLines={2}>{job.itemDescription}</Text>
        {address ? <Fact icon="location-outline" text={address} /> : null}
        {role === 'dispatcher' && assigneeName ? (
          <Fact icon="person-outline" text={t('card.assignee', { name: assigneeName })} />
        ) : null}
      </Box>
      <Divider />
      <Wrap spread>
        <Wrap style={styles.slot}>
          <StatusPill status={job.status} />
          {departed && <Tag tone="warning" label={t(`sync:departed.${departed}`)} />}
          <SyncBadge state={unsent} />
          {unreadNotes > 0 && (
            <Tag
              tone="warning"
              icon="chatbox-ellipses"
              label={t('notes:unread', { count: unreadNotes })}
            />
          )}
        </Wrap>
        {owed > 0 && (
          <Text weight="bold" color="owed">
            {t('card.due', { amount: money(owed) })}
          </Text>
        )}
      </Wrap>
    </Card>
  );
});

function Fact({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <Box style={styles.fact}>
      <Icon name={icon} size={14} color="muted" />
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.factText}>
        {text}
      </Text>
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  slot: { maxWidth: '100%' },
  facts: { gap: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  factText: { flex: 1 },
}));
