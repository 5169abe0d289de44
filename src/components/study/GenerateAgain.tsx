import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Document } from '../../app/documents/records';
import Sheet from '../common/Sheet';
import OnlineButton from '../jobs/OnlineButton';
import ExtractionStatus from '../text/ExtractionStatus';
import UnreadPagesNotice from '../text/UnreadPagesNotice';
import type { Material } from './materials';
import StudyFooter from './StudyFooter';

type GenerateAgainProps = {
  document: Document;
  material: Material;
  label: string;
  icon?: LucideIcon;
  sheetTitle?: string;
  confirmLabel?: string;
  /** Says whether the job was started. If not, the sheet stays open. */
  onGenerate: () => boolean | Promise<boolean>;
  /** The choices. */
  children: ReactNode;
};

/** The footer of a study tab that has results. Its choices open in a sheet, which leaves the tab to those. */
export default function GenerateAgain({
  document,
  material,
  label,
  icon = Plus,
  sheetTitle = label,
  confirmLabel = 'Generate',
  onGenerate,
  children,
}: GenerateAgainProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function handleGenerate(): Promise<void> {
    if (await onGenerate()) setIsOpen(false);
  }

  const sheetFooter = (
    <ExtractionStatus documentId={document.id}>
      <OnlineButton label={confirmLabel} onPress={handleGenerate} />
    </ExtractionStatus>
  );

  return (
    <>
      <StudyFooter document={document} material={material}>
        <OnlineButton label={label} icon={icon} variant="secondary" onPress={() => setIsOpen(true)} />
      </StudyFooter>
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)} footer={sheetFooter}>
          <UnreadPagesNotice document={document} />
          {children}
        </Sheet>
      )}
    </>
  );
}
