import type { JobDetail } from '@field-service/sync';
import {
  movesOnSigning,
  signingIntents,
  type Signing,
} from '@/components/signature/signingIntents';
import { useConfirm, useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { useFormIds } from './useFormIds';
import { useSave } from './useSave';

const t = wordsOf('signature');

/** Saves a signature with all that follows from it, leaves its screen, and says what became of it. */
export function useSaveSignature(detail: JobDetail, leave: () => void) {
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const idOf = useFormIds();
  const { save, failure } = useSave();

  function announce(signing: Signing) {
    const { moves, missing } = movesOnSigning(detail, signing);
    const { purpose } = signing.statement;
    if (missing.length === 0) {
      const hasConcluded = moves.length > 0 || purpose === 'estimate';
      return toast({ message: t(hasConcluded ? `concluded.${purpose}` : 'saved') });
    }
    void confirm({
      title: t('serialsMissing.title'),
      message: t('serialsMissing.message'),
      items: missing.map(({ count, productCode: code, description }) =>
        t('serialsMissing.line', { count, code, description }),
      ),
      cancelLabel: null,
    });
  }

  async function saveSignature(signing: Signing, image: Uint8Array) {
    const intents = signingIntents(detail, signing, await session.describeFile(image), idOf);
    if (!(await save(intents, { files: { [idOf('image')]: image } }))) return;
    leave();
    announce(signing);
  }

  return { saveSignature, failure };
}
