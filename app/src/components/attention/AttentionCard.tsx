import { checkChange, knownAttentionKind, Refusal } from '@field-service/domain';
import type { AttentionItem, AttentionKind, Intent } from '@field-service/domain';
import { Button, Card, SectionCard, Text, Wrap, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useAttentionAction } from '@/hooks/useAttention';
import { useNameOf } from '@/hooks/useNameOf';
import type { NamedJob } from '@/hooks/useOpenAnyJob';
import { wordsOf } from '@/i18n';
import { plainName } from '@/i18n/plainName';
import { createStyles } from '@/theme';
import { describeChange } from '@/utils/describeChange';

const t = wordsOf('attention');

const ICONS: Partial<Record<AttentionKind, IconName>> = {
  refused_change: 'close-circle-outline',
  conflict: 'git-compare-outline',
  phone_silent: 'phone-portrait-outline',
  disabled_with_work: 'person-remove-outline',
  restored: 'time-outline',
  held_work: 'file-tray-outline',
  accepted_work: 'file-tray-outline',
  rescued_work: 'file-tray-outline',
  overpaid: 'cash-outline',
  total_moved: 'cash-outline',
  large_discount: 'gift-outline',
  over_refunded: 'cash-outline',
  work_after_reassignment: 'swap-horizontal',
  work_after_cancellation: 'ban-outline',
  payment_while_disabled: 'card-outline',
  payment_voided: 'card-outline',
  negative_stock: 'cog-outline',
  changed_after_signing: 'pencil-outline',
  serial_missing: 'barcode-outline',
  serial_repeated: 'barcode-outline',
  serial_without_unit: 'barcode-outline',
  job_failed: 'alert-circle-outline',
  work_after_failure: 'alert-circle-outline',
};

/** Null when the change was refused for being malformed: then the item's text is all there is. */
function describeRefused(change: unknown, currency: string) {
  try {
    const { name, id, entityId, payload } = checkChange(change);
    const intent = { kind: name, id, entityId, payload } as Intent;
    return describeChange({ intent, facts: null, jobNumber: null }, currency);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

interface Props {
  item: AttentionItem;
  resolved: boolean;
  onOpenJob: (job: NamedJob) => Promise<void>;
}

export function AttentionCard({ item, resolved, onOpenJob }: Props) {
  const { formatMoment } = useDates();
  const { company } = useAccount();
  const nameOf = useNameOf();
  const act = useAttentionAction();
  const styles = useStyles();
  const { id, jobId, jobNumber, username, resolvedAt, resolvedBy } = item;
  const kind = knownAttentionKind(item.kind);
  const closing = item.kind === 'held_work' ? 'accept' : 'resolve';
  const action = resolved ? 'reopen' : closing;

  const job = jobNumber && t('job', { number: jobNumber });
  const facts = [job, username ? nameOf(username) : t('office'), formatMoment(item.createdAt)];
  const refused = item.change && describeRefused(item.change, company.currency);
  const isDeclined = kind === 'held_work' && Boolean(resolvedBy);
  const kindName = kind ? t(`kind.${kind}`) : plainName(item.kind);
  const title = isDeclined ? t('declined') : kindName;
  const named = (label: string) => ({
    label,
    'aria-label': t('named', { action: label, title: [title, job].filter(Boolean).join(', ') }),
  });
  return (
    <SectionCard
      testID="attention-item"
      title={title}
      icon={(kind && ICONS[kind]) ?? 'alert-circle-outline'}
      tone={kind === 'refused_change' ? 'failed' : 'pending'}
    >
      <Text>{item.text}</Text>
      {refused && (
        <Card inset>
          <Text variant="label">{refused.title}</Text>
          {refused.words ? <Text selectable>{refused.words}</Text> : null}
        </Card>
      )}
      <Text variant="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {resolvedAt && (
        <Text variant="caption" color="muted">
          {t(resolvedBy ? 'resolved.by' : 'resolved.at', {
            name: resolvedBy && nameOf(resolvedBy),
            time: formatMoment(resolvedAt),
          })}
        </Text>
      )}
      <Wrap style={styles.buttons}>
        {jobId && jobNumber ? (
          <Button
            compact
            variant="text"
            {...named(t('openJob'))}
            onPress={() => onOpenJob({ id: jobId, number: jobNumber })}
          />
        ) : null}
        {action === 'accept' && (
          <Button
            compact
            variant="dangerText"
            {...named(t('decline.label'))}
            onPress={() => act(id, 'decline')}
          />
        )}
        <Button
          compact
          variant="outline"
          icon={resolved ? 'arrow-undo' : 'checkmark'}
          {...named(t(`${action}.label`))}
          onPress={() => act(id, action)}
        />
      </Wrap>
    </SectionCard>
  );
}

const useStyles = createStyles(() => ({
  buttons: { justifyContent: 'flex-end' },
}));
