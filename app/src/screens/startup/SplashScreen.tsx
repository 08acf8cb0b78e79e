import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { createStyles, useTheme } from '@/theme';

export function SplashScreen({ fontsReady = true }: { fontsReady?: boolean }) {
  const { t } = useTranslation(['common', 'startup']);
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="main" aria-busy style={styles.page}>
      <StatusBar style="light" />
      {fontsReady && (
        <>
          <Icon name="cube" color="onPrimary" size={56} />
          <Text role="heading" variant="display" color="onPrimary" align="center">
            {t('appName')}
          </Text>
          <Text color="primaryTint" align="center">
            {t('startup:tagline')}
          </Text>
        </>
      )}
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.onPrimary}
        style={styles.spinner}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: colors.splash,
  },
  spinner: { marginTop: space.xl },
}));
