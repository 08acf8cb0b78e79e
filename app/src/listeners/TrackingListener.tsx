import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { checkTrackingSwitch } from '@/api/tracking.api';
import { useSession } from '@/context/SessionProvider';
import { useSettings } from '@/hooks/useSettings';
import { useSwitches, type TrackingProblem } from '@/hooks/useSwitches';
import { wordsOf } from '@/i18n';
import { locationAccess, startLocationUpdates, stopLocationUpdates } from '@/platform/location';

/**
 * Makes the device follow the user's switch, and turns the switch off if permission has gone.
 * Unmounting stops nothing: Android unmounts the app's screens while tracking carries on.
 */
export function TrackingListener() {
  const { isTracking, giveUpTracking } = useSwitches();
  const session = useSession();
  const { reread } = useSettings();
  const stop = useEffectEvent(() =>
    Promise.allSettled([stopLocationUpdates(), checkTrackingSwitch(session).then(reread)]),
  );
  const giveUp = useEffectEvent((problem: TrackingProblem) => giveUpTracking(problem));

  useEffect(() => {
    if (isTracking === undefined) return;
    if (!isTracking) return void stop();
    let wanted = true;
    async function start() {
      if (AppState.currentState === 'background') return;
      const access = await locationAccess({ ask: false });
      if (!wanted) return;
      if (access !== 'granted') return giveUp(access);
      const t = wordsOf('settings', 'tracking.notice');
      await startLocationUpdates({ title: t('title'), body: t('body') });
    }
    const check = () => void start().catch(() => giveUp('notStarted'));
    check();
    // Permissions are changed in the system's settings, while the app is away.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && check(),
    );
    return () => {
      wanted = false;
      subscription.remove();
    };
  }, [isTracking]);
  return null;
}
