import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { createStyles } from '@/theme';

/** For a job whose balance holds an amount that only a later release can itemise. */
export function UpdateApp({ carried }: { carried: number }) {
  const { t } = useTranslation('sync', { keyPrefix: 'updateApp' });
  const money = useMoney();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Banner
        tone="warning"
        title={t('title')}
        message={t('message', { amount: money(carried) })}
      />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  frame: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
}));
