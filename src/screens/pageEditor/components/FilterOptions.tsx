import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../../components/common/Button';
import { FILTERS } from '../../../imaging/edits';
import { spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import { useFilterTool } from '../hooks/useFilterTool';
import type { Preview } from '../hooks/usePreview';
import FilterChip from './FilterChip';
import SliderRow from './SliderRow';

/** `onApplyToAll` is left out when there is no other image page. */
type FilterOptionsProps = { editor: Editor; preview: Preview; onApplyToAll?: () => void };

const BRIGHTNESS_RANGE = { min: -50, max: 50 };

export default function FilterOptions({ editor, preview, onApplyToAll }: FilterOptionsProps): ReactElement {
  const { setFilter, previewBrightness, setBrightness } = useFilterTool(editor);
  const { brightness } = editor.edits;
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Filter"
        alwaysBounceHorizontal={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map((filter) => (
          <FilterChip
            key={filter}
            filter={filter}
            preview={preview}
            isChosen={filter === editor.edits.filter}
            onPress={() => setFilter(filter)}
          />
        ))}
      </ScrollView>
      <SliderRow
        label="Brightness"
        range={BRIGHTNESS_RANGE}
        value={brightness}
        valueText={withSign(brightness)}
        onSlide={previewBrightness}
        onRelease={setBrightness}
      />
      {onApplyToAll && (
        <Button label="Apply to all pages" icon={Layers} variant="plain" isCompact onPress={onApplyToAll} />
      )}
    </>
  );
}

function withSign(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
