import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import Text from './Text';

type ErrorTextProps = { children: string };

/** What is wrong, which a screen reader speaks as soon as it appears. */
export default function ErrorText({ children }: ErrorTextProps): ReactElement {
  useEffect(() => {
    // Only Android has live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    // React Native reads `aria-live` on a View, but not on a Text.
    <Text role="alert" accessibilityLiveRegion="polite" variant="label" tone="danger">
      {children}
    </Text>
  );
}
