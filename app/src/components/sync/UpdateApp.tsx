import { Banner, Box } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('sync', 'updateApp');

/** For a job whose balance holds an amount that only a later release can itemise. */
export function UpdateApp({ carried }: { carried: number }) {
  const money = useMoney();
  const styles = useStyles();
  return (
    <Box style={styles.frame}>
      <Banner
        tone="warning"
        title={t('title')}
        message={t('message', { amount: money(carried) })}
      />
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  frame: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
}));
