import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { createStyles } from '@/theme';

/** For a job whose balance holds an amount that only a later release can itemise. */
export function UpdateApp() {
  const { t } = useTranslation('sync', { keyPrefix: 'updateApp' });
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Banner tone="warning" title={t('title')} message={t('message')} />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  frame: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
}));
