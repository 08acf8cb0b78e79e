import { newId } from '@/api/engine';
import { useConfirm } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';
import { locationAccess, type LocationAccess } from '@/platform/location';
import { openSystemSettings } from '@/platform/systemSettings';
import { useSave } from './useSave';
import { useSettings } from './useSettings';

const t = wordsOf('settings', 'tracking');

export type TrackingProblem = Exclude<LocationAccess, 'granted'> | 'notStarted';

/** The two settings that travel to the office through the queue. */
export function useSwitches() {
  const { user, company } = useAccount();
  const { saveOrTell } = useSave();
  const { settings, change } = useSettings();
  const confirm = useConfirm();

  const saveTracking = (trackingEnabled: boolean) =>
    saveOrTell([
      { kind: 'setTracking', id: newId(), entityId: user.id, payload: { trackingEnabled } },
    ]);

  async function explain(problem: TrackingProblem) {
    const key = problem === 'denied' && !openSystemSettings ? 'deniedInBrowser' : problem;
    const offer = key === 'denied' || key === 'backgroundDenied';
    const buttons = offer ? { confirmLabel: t('openSettings') } : { cancelLabel: null };
    const wanted = await confirm({ title: t('off'), message: t(`problem.${key}`), ...buttons });
    if (offer && wanted) openSystemSettings?.();
  }

  return {
    /** The user's other devices neither track nor turn tracking off. Undefined until it is known. */
    isTracking: settings && user.trackingEnabled && settings.trackedUser === user.id,
    async setTracking(on: boolean) {
      if (!on) return void (await saveTracking(false));
      const warning = { title: t('warning.title'), message: t('warning.message') };
      if (!(await confirm({ ...warning, confirmLabel: t('warning.confirm') }))) return;
      const access = await locationAccess({ ask: true }).catch(() => 'notStarted' as const);
      if (access !== 'granted') return explain(access);
      if (await saveTracking(true)) await change({ trackedUser: user.id });
    },
    /** For tracking that was on and can no longer run. */
    async giveUpTracking(problem: TrackingProblem) {
      if (await saveTracking(false)) await explain(problem);
    },
    setPayments: (paymentsEnabled: boolean) =>
      saveOrTell([
        { kind: 'setPayments', id: newId(), entityId: company.id, payload: { paymentsEnabled } },
      ]),
  };
}
