import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-screen view whose content shrinks to stay above the keyboard. */
export default function AboveKeyboard(props: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window no longer shrinks for the keyboard, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the home bar, so the room that the content keeps for that is given back.
      keyboardVerticalOffset={-insets.bottom}
      {...props}
    />
  );
}
