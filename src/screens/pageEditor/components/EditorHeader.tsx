import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { sizes, spacing } from '../../../styles/theme';
import type { Editor } from '../hooks/useEditor';

type EditorHeaderProps = { title: string; editor: Editor; onSave: () => void };

export default function EditorHeader({ title, editor, onSave }: EditorHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Touchable aria-label="Cancel" onPress={() => navigation.goBack()} style={styles.cancel}>
          <Text variant="button" tone="inverse">
            Cancel
          </Text>
        </Touchable>
      </View>
      <Text
        role="heading"
        variant="cardTitle"
        tone="inverse"
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>
        <IconButton
          icon={Undo2}
          label="Undo"
          tone="inverse"
          isDisabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <Button label="Save" isCompact onPress={onSave} style={styles.save} />
      </View>
    </View>
  );
}

/** The same on both sides, which centres the title. */
const SIDE_WIDTH = 124;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  side: { minWidth: SIDE_WIDTH, flexDirection: 'row', gap: spacing.sm },
  cancel: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  save: { minWidth: SIDE_WIDTH - sizes.target - spacing.sm },
});
