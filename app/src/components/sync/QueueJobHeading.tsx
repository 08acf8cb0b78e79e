import type { QueueItem } from '@field-service/sync';
import { Box, Text } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('sync');

/** Heads the waiting changes of one job, from the first of them. */
export function QueueJobHeading({ first, count }: { first: QueueItem; count: number }) {
  const styles = useStyles();
  const { jobNumber: number, customerName } = first;
  const names =
    number === null ? [t('queue.settings')] : [t('queue.job', { number }), customerName];
  return (
    <Box testID="queue-job" style={styles.heading}>
      <Text role="heading" aria-level={3} weight="bold" color="primary" style={styles.name}>
        {names.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="mutedStrong">
        {t('queue.changes', { count })}
      </Text>
    </Box>
  );
}

const useStyles = createStyles(({ radius, space, tones }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: tones.neutral.fill,
  },
  name: { flex: 1 },
}));
