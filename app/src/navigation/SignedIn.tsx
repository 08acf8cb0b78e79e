import type { Session } from '@field-service/sync';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmProvider, ToastProvider } from '@/components/ui';
import { AccountProvider } from '@/context/AccountProvider';
import { DatesProvider } from '@/context/DatesProvider';
import { SessionProvider } from '@/context/SessionProvider';
import { AccountListener } from '@/listeners/AccountListener';
import { ConnectivityListener } from '@/listeners/ConnectivityListener';
import { ForegroundListener } from '@/listeners/ForegroundListener';
import { TrackingListener } from '@/listeners/TrackingListener';
import { SplashScreen } from '@/screens/startup/SplashScreen';
import { useTheme } from '@/theme';
import { linking } from './linking';
import { RootStack } from './RootStack';

/** Everything that belongs to one account, down to its open dialogs and toasts. */
export function SignedIn({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { primary, page, card, text, border } = useTheme().colors;
  const colors = { ...DefaultTheme.colors, primary, background: page, card, text, border };
  return (
    <SessionProvider session={session}>
      <AccountProvider fallback={<SplashScreen />}>
        <ConfirmProvider>
          <ToastProvider>
            <AccountListener />
            <ConnectivityListener />
            <ForegroundListener />
            <TrackingListener />
            <NavigationContainer
              linking={linking}
              fallback={<SplashScreen />}
              theme={{ ...DefaultTheme, colors }}
              documentTitle={{ formatter: () => t('appName') }}
            >
              <DatesProvider>
                <RootStack />
              </DatesProvider>
            </NavigationContainer>
          </ToastProvider>
        </ConfirmProvider>
      </AccountProvider>
    </SessionProvider>
  );
}
