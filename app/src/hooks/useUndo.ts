import { newId } from '@/api/engine';
import { useToast } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { useSave } from './useSave';

const t = wordsOf(['job', 'common']);

type VoidKind = 'voidNote' | 'voidChargeLine' | 'voidDiscount' | 'removeEstimateLine';

/** Says that rows were saved, and offers to void them again. With no rows it only says so. */
export function useUndo(jobId: string) {
  const toast = useToast();
  const { saveOrTell } = useSave();
  return (message: string, kind: VoidKind, rowIds: readonly string[]) => {
    const payload = { jobId, reason: t('corrections.undoReason') };
    const voids = rowIds.map((entityId) => ({ kind, id: newId(), entityId, payload }));
    const undo = async () =>
      (await saveOrTell(voids)) && toast({ message: t('corrections.undone') });
    toast({
      message,
      action: voids.length > 0 ? { label: t('common:undo'), onPress: undo } : undefined,
    });
  };
}
