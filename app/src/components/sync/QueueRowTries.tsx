import type { QueueItem } from '@field-service/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { createStyles } from '@/theme';
import { describeProblem } from '@/utils/describeProblem';

interface Props {
  item: QueueItem;
  underWay: boolean;
  /** A control at the right. */
  children: ReactNode;
}

/** What went wrong with an unsent change, how often it was tried, and what happens next. */
export function QueueRowTries({ item, underWay, children }: Props) {
  const { t } = useTranslation('sync');
  const { formatWhen } = useDates();
  const styles = useStyles();
  const needsSignIn = useSyncStatus((status) => status.needsSignIn);
  const workerAtMs = useSyncStatus((status) => status.retryAtMs);
  const { error, nextTry, attempts, needsAttention } = item;
  const problem = error && describeProblem(error.code, error.message);

  function next(): string {
    if (nextTry === 'retry') return t('queue.next.retry');
    if (needsSignIn) return t('queue.next.signIn');
    // A change with a wait of its own still cannot go before the worker does.
    const atMs = nextTry === 'worker' ? workerAtMs : Math.max(nextTry, workerAtMs ?? 0);
    if (atMs === null) return t('queue.next.inTurn');
    return t('queue.next.at', { time: formatWhen(atMs) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {item.stage === 'file' && !needsAttention && (
          <Text variant="caption" color="muted">
            {t('queue.imageToGo')}
          </Text>
        )}
        {problem && needsAttention && (
          <Text tone="error" style={styles.refusal}>
            {problem}
          </Text>
        )}
        {problem && !needsAttention && (
          <Text variant="caption" color="muted">
            {problem}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {underWay
            ? t('queue.trying', { count: attempts + 1 })
            : `${t('queue.attempts', { count: attempts })} · ${next()}`}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ radius, space, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  refusal: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: tones.error.fill,
  },
}));
