import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DemoRoles } from '@/components/signIn/DemoRoles';
import { SignInFields } from '@/components/signIn/SignInFields';
import { SignInFooter } from '@/components/signIn/SignInFooter';
import { IconDisc, Screen, Text } from '@/components/ui';
import { useLastSignIn, useSignIn } from '@/hooks/useSignIn';
import { canChooseServer } from '@/platform/serverAddress';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { createStyles } from '@/theme';

export function SignInScreen() {
  const last = useLastSignIn();
  return last ? <SignInPage {...last} /> : <SplashScreen />;
}

function SignInPage(last: { serverUrl: string; companyCode: string }) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const state = useSignIn({ ...last, username: '' });
  return (
    <Screen footer={<SignInFooter state={state} />}>
      <View style={styles.brand}>
        <IconDisc tile icon="cube" />
        <Text variant="label" color="primary" style={styles.name}>
          {t('common:appName')}
        </Text>
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="display">
          {t('signIn')}
        </Text>
        <Text color="muted">{t('welcome')}</Text>
      </View>
      <SignInFields state={state} askForServer={canChooseServer} />
      <DemoRoles state={state} />
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xl },
  name: { flex: 1 },
  titles: { paddingTop: space.lg, paddingBottom: space.sm },
}));
