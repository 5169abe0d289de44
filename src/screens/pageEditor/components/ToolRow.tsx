import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Crop from 'lucide-react-native/icons/crop';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { turned } from '../../../imaging/changeGeometry';
import { colors, radii, sizes, spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';
import { useTextTool } from '../hooks/useTextTool';

type ToolRowProps = { editor: Editor };
type ToolButtonProps = { icon: LucideIcon; label: string; isChosen?: boolean; onPress: () => void };

export default function ToolRow({ editor }: ToolRowProps): ReactElement {
  const { tool, chooseTool, commitGeometry } = editor;
  const { addText } = useTextTool(editor);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.row}
      contentContainerStyle={styles.buttons}
    >
      <ToolButton
        icon={VectorSquare}
        label="Straighten"
        isChosen={tool === 'straighten'}
        onPress={() => chooseTool('straighten')}
      />
      <ToolButton icon={Crop} label="Crop" isChosen={tool === 'crop'} onPress={() => chooseTool('crop')} />
      <ToolButton
        icon={RotateCwSquare}
        label="Rotate"
        onPress={() => commitGeometry((page) => turned(page, 90))}
      />
      <ToolButton
        icon={Blend}
        label="Filters"
        isChosen={tool === 'filters'}
        onPress={() => chooseTool('filters')}
      />
      <ToolButton icon={Type} label="Add text" isChosen={tool === 'text'} onPress={addText} />
      <ToolButton
        icon={Signature}
        label="Signature"
        isChosen={tool === 'signature'}
        onPress={() => chooseTool('signature')}
      />
    </ScrollView>
  );
}

function ToolButton({ icon: Icon, label, isChosen = false, onPress }: ToolButtonProps): ReactElement {
  const tone = isChosen ? 'primary' : 'supporting';
  return (
    <Touchable aria-label={label} aria-selected={isChosen} onPress={onPress} style={styles.button}>
      <View style={[styles.icon, isChosen && styles.chosenIcon]}>
        <Icon size={sizes.icon} color={colors[tone]} />
      </View>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, borderTopWidth: 1, borderTopColor: colors.divider },
  buttons: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  button: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  icon: {
    width: sizes.target,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  chosenIcon: { backgroundColor: colors.tint },
});
