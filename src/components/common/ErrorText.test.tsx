import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import ErrorText from './ErrorText';

afterEach(() => jest.restoreAllMocks());

test('an error is a live region, which TalkBack speaks', async () => {
  await render(<ErrorText>Enter a title.</ErrorText>);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('an error is announced to VoiceOver', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await render(<ErrorText>Wrong password.</ErrorText>);

  expect(announce).toHaveBeenCalledWith('Wrong password.');
});
