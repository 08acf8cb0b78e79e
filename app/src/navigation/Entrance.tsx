import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useEngine } from '@/hooks/useEngine';
import { useStorageAccess } from '@/platform/storageAccess';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { StoppedScreen } from '@/screens/startup/StoppedScreen';
import { useThemeFonts } from '@/theme/useThemeFonts';
import { SignedIn } from './SignedIn';

/** Picks the splash, a reason why the app cannot start, Sign in, or the signed-in screens. */
export function Entrance() {
  const { t } = useTranslation();
  const fontsReady = useThemeFonts();
  const access = useStorageAccess();
  const { status, session, cause, restart } = useEngine();

  if (!fontsReady) return <SplashScreen fontsReady={false} />;
  if (access !== 'claiming' && access !== 'ready') return <StoppedScreen reason={access} />;
  if (status === 'pending') return <SplashScreen />;
  if (session) {
    const { serverUrl, companyId, userId } = session.account;
    return <SignedIn key={`${serverUrl} ${companyId} ${userId}`} session={session} />;
  }
  if (status === 'success') return <SignInScreen />;
  return (
    <StoppedScreen reason={cause}>
      <Button label={t('tryAgain')} onPress={() => restart()} />
    </StoppedScreen>
  );
}
