import type { ReactElement } from 'react';

import type { Document, ImagePage } from '../../../app/documents/records';
import ProgressDialog from '../../../components/common/ProgressDialog';
import ScreenFrame from '../../../components/common/ScreenFrame';
import { useEditor } from '../hooks/useEditor';
import type { Materials } from '../hooks/useMaterials';
import { usePreview } from '../hooks/usePreview';
import { useSaving } from '../hooks/useSaving';
import EditorHeader from './EditorHeader';
import Stage from './Stage';
import ToolPanel from './ToolPanel';

type WorkbenchProps = { document: Document; page: ImagePage; materials: Materials };

/** The editor itself, once its page has been read. */
export default function Workbench({ document, page, materials }: WorkbenchProps): ReactElement {
  const editor = useEditor(page, materials.typesetter);
  const preview = usePreview(editor, materials.source);
  const { work, save, applyToAllPages } = useSaving(document.id, editor);
  const hasOtherImages = document.pages.some((other) => other.kind === 'image' && other !== page);

  return (
    <ScreenFrame isDark>
      <EditorHeader title={`Page ${document.pages.indexOf(page) + 1}`} editor={editor} onSave={save} />
      <Stage editor={editor} preview={preview} />
      <ToolPanel
        editor={editor}
        preview={preview}
        onApplyToAll={hasOtherImages ? applyToAllPages : undefined}
      />
      {work && <ProgressDialog {...work} />}
    </ScreenFrame>
  );
}
