import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import type { Preview } from '../hooks/usePreview';
import CropOptions from './CropOptions';
import FilterOptions from './FilterOptions';
import SignatureOptions from './SignatureOptions';
import StraightenOptions from './StraightenOptions';
import TextOptions from './TextOptions';
import ToolRow from './ToolRow';

type ToolPanelProps = { editor: Editor; preview: Preview; onApplyToAll?: () => void };

export default function ToolPanel({ editor, preview, onApplyToAll }: ToolPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { tool } = editor;
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <View style={styles.options}>
        {tool === 'straighten' && <StraightenOptions editor={editor} />}
        {tool === 'crop' && <CropOptions editor={editor} />}
        {tool === 'filters' && (
          <FilterOptions editor={editor} preview={preview} onApplyToAll={onApplyToAll} />
        )}
        {(tool === 'text' || tool === 'typing') && <TextOptions editor={editor} />}
        {tool === 'signature' && <SignatureOptions editor={editor} />}
      </View>
      {tool !== 'typing' && <ToolRow editor={editor} />}
    </View>
  );
}

/** One height for most tools, so that the page holds still between them. */
const OPTIONS_HEIGHT = 116;

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.xxl, borderTopRightRadius: radii.xxl, backgroundColor: colors.card },
  options: {
    minHeight: OPTIONS_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
