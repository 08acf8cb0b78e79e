import { useState } from 'react';
import { newId } from '@/api/engine';

/** Gives the same UUID for the same name for the life of a form, so saving it twice saves it once. */
export function useFormIds(): (name: string) => string {
  const [idOf] = useState(() => {
    const ids = new Map<string, string>();
    return (name: string) => {
      const id = ids.get(name) ?? newId();
      ids.set(name, id);
      return id;
    };
  });
  return idOf;
}
