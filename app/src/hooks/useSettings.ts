import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readDeviceSettings, writeDeviceSettings, type DeviceSettings } from '@/api/deviceSettings';
import { useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';

const t = wordsOf('settings');

type Settings = DeviceSettings & { daysAhead: number };

const queryKey = ['settings'];

/** What belongs to this device. A change shows at once, and goes back if it cannot be stored. */
export function useSettings() {
  const session = useSession();
  const client = useQueryClient();
  const toast = useToast();
  const { data: settings } = useQuery({
    queryKey,
    queryFn: async () => ({ ...(await readDeviceSettings()), daysAhead: session.daysAhead }),
    staleTime: Infinity,
    throwOnError: true,
  });

  const reread = () => client.invalidateQueries({ queryKey });

  async function change(patch: Partial<Settings>) {
    const { daysAhead, ...others } = patch;
    client.setQueryData<Settings>(queryKey, (now) => now && { ...now, ...patch });
    try {
      if (daysAhead !== undefined) await session.setDaysAhead(daysAhead);
      await writeDeviceSettings(others);
    } catch {
      toast({ tone: 'error', message: t('notSaved') });
      await reread();
    }
  }

  return { settings, change, reread };
}
