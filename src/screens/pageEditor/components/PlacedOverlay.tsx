import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Overlay } from '../../../imaging/edits';
import type { Rect } from '../../../lib/geometry';
import { colors, radii, spacing } from '../../../styles/theme';
import { useDraggable } from '../hooks/useDraggable';
import type { Editor } from '../hooks/useEditor';
import { moveRect, wholeArea, type Frame } from '../logic/frame';
import { scaleRect, withOverlay } from '../logic/overlays';
import DragTarget from './DragTarget';
import OverlayContent from './OverlayContent';

type PlacedOverlayProps = { overlay: Overlay; editor: Editor; frame: Frame };

const GRIP_SIZE = 24;

/** A text box or signature on the page, which can be selected, dragged and, for a signature, resized. */
export default function PlacedOverlay({ overlay, editor, frame }: PlacedOverlayProps): ReactElement {
  const isSelected = overlay.id === editor.selected?.id;
  const draggable = useDraggable<Rect>(overlay, frame, handleDrop);
  const { live } = draggable;

  function handleDrop({ x, y, w, h }: Rect): void {
    editor.commit((edits) => withOverlay(edits, { ...overlay, x, y, w, h }));
    editor.chooseTool(overlay.type, overlay.id);
  }

  function handleTap(): void {
    editor.chooseTool(isSelected && overlay.type === 'text' ? 'typing' : overlay.type, overlay.id);
  }

  /** Just outside the corner, so that a small signature can still be dragged by its middle. */
  function gripArea({ x, y, w, h }: Rect): Rect {
    'worklet';
    return { x: x + w, y: y + h, w: GRIP_SIZE / frame.width, h: GRIP_SIZE / frame.height };
  }

  const placement = useAnimatedStyle(() => {
    const { x, y, w, h } = live.get();
    const transform = [{ translateX: x * frame.width }, { translateY: y * frame.height }];
    return { width: w * frame.width, height: h * frame.height, transform };
  });

  const label = overlay.type === 'text' ? `Text: ${overlay.text}` : 'Placed signature';
  return (
    <>
      <View style={[styles.page, frame]}>
        <Animated.View testID="overlay" style={placement}>
          <OverlayContent overlay={overlay} typesetter={editor.measures.typesetter} page={frame} />
          {isSelected && <View style={styles.selection} />}
        </Animated.View>
      </View>
      {editor.canArrange && (
        <DragTarget label={label} draggable={draggable} area={wholeArea} move={moveRect} onTap={handleTap} />
      )}
      {isSelected && overlay.type === 'signature' && (
        <DragTarget label="Resize signature" draggable={draggable} area={gripArea} move={scaleRect}>
          <View style={styles.grip}>
            <MoveDiagonal2 size={GRIP_SIZE - spacing.sm} color={colors.inverse} />
          </View>
        </DragTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  selection: {
    ...StyleSheet.absoluteFill,
    margin: -spacing.xs,
    borderWidth: 1.5,
    borderRadius: spacing.xs,
    borderColor: colors.primary,
  },
  grip: {
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
