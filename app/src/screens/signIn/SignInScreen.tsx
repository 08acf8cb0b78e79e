import { useTranslation } from 'react-i18next';
import { NewBuildBanner } from '@/components/browser/NewBuildBanner';
import { DemoRoles } from '@/components/signIn/DemoRoles';
import { LeftWork } from '@/components/signIn/LeftWork';
import { SignInFields } from '@/components/signIn/SignInFields';
import { SignInFooter } from '@/components/signIn/SignInFooter';
import { Banner, Box, IconDisc, Screen, Text } from '@/components/ui';
import { useFinishSignOuts, useLeftAccounts } from '@/hooks/useLeftAccounts';
import { useLastSignIn, useSignIn } from '@/hooks/useSignIn';
import { canChooseServer } from '@/platform/serverAddress';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { createStyles } from '@/theme';

export function SignInScreen() {
  const last = useLastSignIn();
  return last ? <SignInPage {...last} /> : <SplashScreen />;
}

function SignInPage(last: { serverUrl: string; companyCode: string }) {
  const { t } = useTranslation(['account', 'common', 'phones']);
  const styles = useStyles();
  const state = useSignIn({ ...last, username: '' });
  const [lastToLeave] = useLeftAccounts().slice(-1);
  const whenUnreachable = last.companyCode ? 'unreachableReturning' : 'unreachable';
  useFinishSignOuts();
  return (
    <Screen footer={<SignInFooter state={state} whenUnreachable={whenUnreachable} />}>
      <Box style={styles.brand}>
        <IconDisc tile icon="cube" />
        <Text variant="label" color="primary" style={styles.name}>
          {t('common:appName')}
        </Text>
      </Box>
      <Box style={styles.titles}>
        <Text role="heading" variant="display">
          {t('signIn')}
        </Text>
        <Text color="muted">{t('welcome')}</Text>
      </Box>
      {lastToLeave?.lost && (
        <Banner
          tone="info"
          title={t('phones:left.lostTitle')}
          message={t('phones:left.lostMessage')}
        />
      )}
      <LeftWork />
      <NewBuildBanner />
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
