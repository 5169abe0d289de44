import { configure } from '@testing-library/react-native';
import { TextDecoder } from 'node:util';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The WebAssembly builds of Skia and PDFium decode UTF-16, which Expo's TextDecoder cannot.
Object.assign(globalThis, { TextDecoder });

// React records a stack for every element that it makes, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

// Tests wait for real rendering, printing and OCR. The limit is for a test that fails, not for a slow machine.
configure({ asyncUtilTimeout: 60_000 });

// Real files and timers update the app whenever they finish, as on a phone, so no act() can enclose them.
// This is React's switch for tests of that kind. They wait with findBy and waitFor.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Reanimated follows a scroll view by its native tag, which React Native's mock leaves out.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in Jest, so the list is told its own size and that of its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
