import { createContext, useContext } from 'react';
import type { JobForm } from '@/components/drafts/jobForm';

/** Opens a form, or the draft that has its key. With `refusedId`, that change is taken back first. */
type Open = (form: JobForm, refusedId?: string | null) => Promise<void>;

export const OpenForm = createContext<Open | null>(null);

export function useOpenForm(): Open {
  const open = useContext(OpenForm);
  if (!open) throw new Error('useOpenForm needs JobForms above it');
  return open;
}
