import type { JobDetail } from '@field-service/sync';
import { blankLine } from '@/components/charges/lineForm';
import { blankNote } from '@/components/notes/noteForm';
import { NextStatusButton } from '@/components/status/StatusActions';
import { Box, Button, Wrap } from '@/components/ui';
import { useOpenForm } from '@/context/OpenForm';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('job');

interface Props {
  detail: JobDetail;
  withStatus: boolean;
}

/** Sits over the tab bar, under the thumb, whichever tab is open. */
export function JobActionBar({ detail, withStatus }: Props) {
  const open = useOpenForm();
  const styles = useStyles();
  const { job } = detail;
  return (
    <Box style={styles.bar}>
      {withStatus && <NextStatusButton detail={detail} />}
      <Wrap>
        <Button
          compact
          variant="outline"
          style={styles.action}
          label={t('addNote')}
          onPress={() => open(blankNote())}
        />
        {job.type !== 'delivery' && (
          <Button
            compact
            style={styles.action}
            label={t('addLine')}
            onPress={() => open(blankLine())}
          />
        )}
      </Wrap>
    </Box>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  action: { flexGrow: 1 },
}));
