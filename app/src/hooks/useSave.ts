import type { Intent } from '@field-service/domain';
import type { SaveExtras } from '@field-service/sync';
import { useConfirm, useFailedTry } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { describeFailure, type SaveFailure } from '@/utils/describeFailure';

/** Both ways of saving resolve to true once the changes are on disk, and never reject. */
export function useSave() {
  const session = useSession();
  const { currency } = useAccount().company;
  const confirm = useConfirm();
  const [failure, setFailure] = useFailedTry<SaveFailure>();

  const attempt = (intents: readonly Intent[], extras?: SaveExtras) =>
    session.save(intents, extras).then(
      () => null,
      (error: unknown) => describeFailure(error, currency),
    );

  return {
    /** For a form, which stays open after a false and shows `failure` in a `NotSaved`. */
    async save(intents: readonly Intent[], extras?: SaveExtras): Promise<boolean> {
      const failed = await attempt(intents, extras);
      setFailure(failed);
      return failed === null;
    },
    /** For a single tap with no form of its own: a failure is shown in a dialog. */
    async saveOrTell(intents: readonly Intent[], extras?: SaveExtras): Promise<boolean> {
      const failed = await attempt(intents, extras);
      if (failed) void confirm({ ...failed, cancelLabel: null });
      return failed === null;
    },
    failure,
  };
}
