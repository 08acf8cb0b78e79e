import type { QueueItem } from '@field-service/sync';
import { Box, Button, Text, Wrap } from '@/components/ui';
import { useQueueRemedies } from '@/hooks/useQueueRemedies';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { describeRefusal } from '@/utils/describeRefusal';

const t = wordsOf('sync');

/** For a change that needs a person: what happened, the way out, and the buttons that take it. */
export function QueueRowRemedies({ item, title }: { item: QueueItem; title: string }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { retry, discard } = useQueueRemedies();
  const { what, wayOut, detail } = describeRefusal(item);
  const tone = item.isResolved ? 'info' : 'error';
  const next = t(item.nextTry === 'retry' ? 'queue.waitsForYou' : 'queue.triesAgain');
  return (
    <>
      <Box style={[styles.refusal, { backgroundColor: tones[tone].fill }]}>
        <Text tone={tone} weight="semibold">
          {what}
        </Text>
        <Text tone={tone} variant="caption">
          {wayOut}
        </Text>
      </Box>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      <Text variant="caption" color="muted">
        {`${t('queue.attempts', { count: item.attempts })} · ${next}`}
      </Text>
      <Wrap>
        <Button
          compact
          variant="outline"
          icon="refresh"
          label={t('retry')}
          aria-label={t('named', { action: t('retry'), title })}
          onPress={() => retry(item.intent.id)}
        />
        {item.canDiscard && (
          <Button
            compact
            variant="dangerText"
            icon="trash-outline"
            label={t('discard.action')}
            aria-label={t('named', { action: t('discard.action'), title })}
            onPress={() => discard(item)}
          />
        )}
      </Wrap>
    </>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  refusal: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
}));
