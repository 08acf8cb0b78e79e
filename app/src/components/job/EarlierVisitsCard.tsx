import type { EarlierVisit } from '@field-service/domain';
import { Fragment } from 'react';
import { Box, Divider, Icon, SectionCard, Text, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useEarlierVisits } from '@/hooks/useEarlierVisits';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { dayOf } from '@/utils/dates';
import { authorName } from '@/utils/wordEntry';

const t = wordsOf(['earlierVisits', 'common']);

/** What was found and done the last times that anyone came to this item. */
export function EarlierVisitsCard({ jobId }: { jobId: string }) {
  const visits = useEarlierVisits(jobId);
  if (visits.length === 0) return null;
  return (
    <SectionCard title={t('title')} icon="time-outline" testID="earlier-visits">
      {visits.map((visit, index) => (
        <Fragment key={visit.id}>
          {index > 0 && <Divider />}
          <Visit visit={visit} />
        </Fragment>
      ))}
    </SectionCard>
  );
}

function Visit({ visit }: { visit: EarlierVisit }) {
  const { colleagues } = useAccount();
  const { formatDay } = useDates();
  const styles = useStyles();
  const { number, startsAt, assigneeId, fault, notes, parts } = visit;
  const person = authorName(assigneeId, colleagues);
  const status = t(`common:status.${visit.status}`, { defaultValue: visit.status });
  return (
    <Box style={styles.visit}>
      <Box>
        <Text weight="bold">{t('heading', { date: formatDay(dayOf(startsAt)), person })}</Text>
        <Text variant="caption" color="muted">
          {t('job', { number, status })}
        </Text>
      </Box>
      {fault ? <Line icon="alert-circle-outline" text={t('fault', { fault })} /> : null}
      {notes.map(({ text, authorId }, index) => (
        <Line
          key={index}
          icon="chatbox-outline"
          text={
            authorId === assigneeId
              ? text
              : t('noteBy', { author: authorName(authorId, colleagues), text })
          }
        />
      ))}
      {parts.map((part, index) => (
        <Line key={index} icon="construct-outline" text={t('part', part)} />
      ))}
    </Box>
  );
}

function Line({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <Box style={styles.line}>
      <Icon name={icon} color="muted" size={18} />
      <Text style={styles.words}>{text}</Text>
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  visit: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
}));
