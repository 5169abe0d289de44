import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import ConfirmDialog from './ConfirmDialog';
import type { Question } from './ConfirmDialog';
import OverlayHost from './OverlayHost';
import ToastHost from './ToastHost';

export type Confirm = (question: Question) => Promise<boolean>;

type OpenQuestion = { question: Question; resolve: (isConfirmed: boolean) => void };

type InterfaceHostProps = { children: ReactNode };

export const ConfirmContext = createContext<Confirm | null>(null);

/** Gives the screens inside it their sheets, dialogs, questions and toasts. */
export default function InterfaceHost({ children }: InterfaceHostProps): ReactElement {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ question, resolve })),
    [],
  );

  // A question that another one replaces counts as declined, so whoever asked it does not wait for ever.
  useEffect(() => () => open?.resolve(false), [open]);

  function handleAnswer(isConfirmed: boolean): void {
    setOpen(null);
    open?.resolve(isConfirmed);
  }

  return (
    <ToastHost>
      <ConfirmContext value={confirm}>
        <OverlayHost>
          {children}
          {open && (
            <ConfirmDialog
              {...open.question}
              onConfirm={() => handleAnswer(true)}
              onCancel={() => handleAnswer(false)}
            />
          )}
        </OverlayHost>
      </ConfirmContext>
    </ToastHost>
  );
}
