import { ActivityIndicator, View } from 'react-native';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

const t = wordsOf('common');

export function Loading() {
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
