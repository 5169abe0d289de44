import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native';

import type { Point, Rect } from '../../src/lib/geometry';
import { openApp, tap } from './openApp';
import type { TestPhone } from './testPhone';

/** Starts the app, and opens the first page of its one document in the editor. */
export async function openEditor(phone: TestPhone) {
  await openApp(phone);
  await tap('Biology');
  await tap('Edit page 1');
  await layOutEditor();
}

/** Nothing is laid out in Jest, so the stage is told its size. */
export async function layOutEditor() {
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  await fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout } });
}

export async function saveAndLeave() {
  await tap('Save');
  await waitFor(() =>
    expect(screen.queryByTestId('stage', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
}

/** Puts a finger down with the first of these events, and lifts it after the last. */
export async function touch(gesture: string, [first, ...moves]: object[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(gesture), [
      { ...first, state: State.BEGAN },
      { ...first, state: State.ACTIVE },
      ...moves,
    ]);
  });
  // Reanimated starts to follow a view's shared values in the frame after the view is rendered.
  await act(() => new Promise(requestAnimationFrame));
}

/** `shift` is in fractions of the page. */
export function drag(label: string, shift: Point) {
  const { width, height } = shownPageSize();
  return touch(label, [
    { absoluteX: 0, absoluteY: 0 },
    { absoluteX: shift.x * width, absoluteY: shift.y * height },
  ]);
}

/** Where the preview shows its one overlay, in fractions of the page. */
export function shownOverlay(): Rect {
  const page = shownPageSize();
  const { width, height, transform } = getAnimatedStyle(screen.getByTestId('overlay')) as any;
  const [{ translateX }, { translateY }] = transform;
  return {
    x: translateX / page.width,
    y: translateY / page.height,
    w: width / page.width,
    h: height / page.height,
  };
}

function shownPageSize(): { width: number; height: number } {
  return StyleSheet.flatten(screen.getByLabelText('Page being edited').props.style);
}
