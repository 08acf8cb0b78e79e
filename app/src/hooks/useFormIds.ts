import { useCallback, useState } from 'react';
import { newId } from '@/api/engine';

/**
 * Ids that are fixed for the life of a form, so that saving it twice saves it once. `idOf` gives the
 * same UUID for the same name until `renewIds`, which a form that stays open calls after a save.
 */
export function useFormIds() {
  const [ids] = useState(() => new Map<string, string>());
  const idOf = useCallback(
    (name: string): string => {
      const id = ids.get(name) ?? newId();
      ids.set(name, id);
      return id;
    },
    [ids],
  );
  const renewIds = useCallback(() => ids.clear(), [ids]);
  return { idOf, renewIds };
}
