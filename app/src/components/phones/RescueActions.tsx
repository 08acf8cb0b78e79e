import { areOfOneShop, type LeftAccount } from '@field-service/sync';
import { LeftWork } from '@/components/signIn/LeftWork';
import { Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { useRescueFile } from '@/hooks/useRescueFile';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';

const t = wordsOf('phones', 'rescue');

/** Anyone can save their own work, and a dispatcher what a colleague left on this device. */
export function RescueActions({ hasUnsent }: { hasUnsent: boolean }) {
  const { account } = useSession();
  const isDispatcher = useAccount().user.role === 'dispatcher';
  const save = useRescueFile();
  // The file holds recently sent work too, which a restored server may lack.
  const cannotSync = useSyncStatus(
    ({ offline, needsSignIn, failure }) => offline || needsSignIn || failure !== null,
  );
  const actionFor = (left: LeftAccount) =>
    isDispatcher &&
    !left.lost &&
    areOfOneShop(left, account) && (
      <Button compact variant="text" label={t('theirs')} onPress={() => save(left)} />
    );
  return (
    <>
      <LeftWork actionFor={actionFor} />
      {(hasUnsent || cannotSync) && (
        <Button
          compact
          variant="text"
          icon="download-outline"
          label={t('action')}
          onPress={() => save(account)}
        />
      )}
    </>
  );
}
