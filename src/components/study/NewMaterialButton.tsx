import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import Sheet from '../common/Sheet';
import JobButton from '../jobs/JobButton';

type NewMaterialButtonProps = Pick<ComponentProps<typeof JobButton>, 'job' | 'documentId' | 'label'> & {
  /** Says whether the job was started. If not, the sheet stays open. */
  onGenerate: () => boolean | Promise<boolean>;
  /** The choices. */
  children: ReactNode;
};

/** Opens the choices for another translation or quiz in a sheet, which leaves the tab to the saved ones. */
export default function NewMaterialButton({
  label,
  onGenerate,
  children,
  ...job
}: NewMaterialButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function handleGenerate(): Promise<void> {
    if (await onGenerate()) setIsOpen(false);
  }

  return (
    <>
      <JobButton {...job} label={label} icon={Plus} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<JobButton {...job} label="Generate" onPress={() => void handleGenerate()} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
