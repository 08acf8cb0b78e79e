import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Dialog, type Question } from './Dialog';

type Confirm = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const Ask = createContext<Confirm | null>(null);

/** Shows questions one at a time, in the order asked, above any sheet. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [waiting, setWaiting] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setWaiting((all) => [...all, { question, resolve }])),
    [],
  );
  const [current] = waiting;
  return (
    <Ask value={confirm}>
      {children}
      {current && (
        <Dialog
          {...current.question}
          onAnswer={(confirmed) => {
            setWaiting((all) => all.filter((asked) => asked !== current));
            current.resolve(confirmed);
          }}
        />
      )}
    </Ask>
  );
}

/** `await confirm({ title, confirmLabel })` is false if the dialog was closed in any other way. */
export function useConfirm(): Confirm {
  const confirm = useContext(Ask);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}
