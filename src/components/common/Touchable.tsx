import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '../../styles/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button to screen readers unless told otherwise, and dimmed while pressed. */
export default function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      // The handler gets no event, so an action with optional arguments can be passed as it is.
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
