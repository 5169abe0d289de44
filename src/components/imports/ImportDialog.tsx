import type { ReactElement } from 'react';

import type { Progress } from '../common/ProgressBar';
import ProgressDialog from '../common/ProgressDialog';
import PromptDialog from '../common/PromptDialog';

export type ImportStep =
  /** Also while a picker is open: once it closes, it can take long to fetch the files from the cloud. */
  | { name: 'waiting'; title: string }
  | { name: 'addingPhotos'; progress: Progress; onCancel: () => void }
  | { name: 'askingPassword'; wasWrong: boolean; onAnswer: (password: string | null) => void };

type ImportDialogProps = { step: ImportStep | null };

export default function ImportDialog({ step }: ImportDialogProps): ReactElement | null {
  switch (step?.name) {
    case undefined:
      return null;
    case 'waiting':
      return <ProgressDialog title={step.title} />;
    case 'addingPhotos':
      return <ProgressDialog title="Adding photos" progress={step.progress} onCancel={step.onCancel} />;
    case 'askingPassword':
      return (
        <PromptDialog
          title="This PDF is locked"
          message="You’ll only need its password this once. Dogear doesn’t keep it."
          label="Password"
          initialError={step.wasWrong ? 'Wrong password. Try again.' : null}
          confirmLabel="Unlock"
          inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }}
          onSubmit={step.onAnswer}
          onClose={() => step.onAnswer(null)}
        />
      );
  }
}
