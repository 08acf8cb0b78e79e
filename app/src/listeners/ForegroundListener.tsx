import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useSession } from '@/context/SessionProvider';

export function ForegroundListener() {
  const session = useSession();
  useEffect(() => {
    // iOS is "inactive" under a system dialog or the app switcher, with the app still in view.
    const report = (state: AppStateStatus) => session.setForeground(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  }, [session]);
  return null;
}
