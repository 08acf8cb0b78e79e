import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '@/theme';

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
}));
