import type { Filter } from '../../../imaging/edits';
import type { Editor } from './useEditor';

type FilterTool = {
  setFilter: (filter: Filter) => void;
  previewBrightness: (brightness: number) => void;
  setBrightness: (brightness: number) => void;
};

export function useFilterTool({ preview, commit }: Editor): FilterTool {
  return {
    setFilter: (filter) => commit((edits) => ({ ...edits, filter })),
    previewBrightness: (brightness) => preview((edits) => ({ ...edits, brightness })),
    setBrightness: (brightness) => commit((edits) => ({ ...edits, brightness })),
  };
}
