import { useServices } from '../../../app/core/services';
import type { PageEdits, TextOverlay } from '../../../imaging/edits';
import { fitTextBox, newText, withoutBlankText, withOverlay } from '../logic/overlays';
import type { Editor } from './useEditor';

type TextTool = {
  addText: () => void;
  previewText: (overlay: TextOverlay) => void;
  setText: (overlay: TextOverlay) => void;
  finishTyping: (overlay: TextOverlay) => void;
};

export function useTextTool(editor: Editor): TextTool {
  const { system } = useServices();

  function withText(edits: PageEdits, overlay: TextOverlay): PageEdits {
    return withOverlay(edits, fitTextBox(overlay, editor.measures.typesetter, editor.size));
  }

  function previewText(overlay: TextOverlay): void {
    editor.preview((edits) => withText(edits, overlay));
  }

  function setText(overlay: TextOverlay): void {
    editor.commit((edits) => withoutBlankText(withText(edits, overlay)));
  }

  function addText(): void {
    const overlay = newText(system.newId(), editor.edits.overlays);
    previewText(overlay);
    editor.chooseTool('typing', overlay.id);
  }

  function finishTyping(overlay: TextOverlay): void {
    setText({ ...overlay, text: overlay.text.trim() });
    editor.chooseTool('text', overlay.id);
  }

  return { addText, previewText, setText, finishTyping };
}
