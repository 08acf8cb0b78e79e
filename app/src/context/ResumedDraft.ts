import { createContext } from 'react';

interface Resumed {
  /** Drops the draft, and opens the form that was asked for. */
  startAfresh: () => Promise<void>;
  /** The draft has been saved, though its sheet may stay open. */
  finish: () => void;
}

/** Set while the open form is a stored draft that the user did not ask for by name. */
export const ResumedDraft = createContext<Resumed | null>(null);
