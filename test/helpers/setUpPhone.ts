import { configure } from '@testing-library/react-native';
import { TextDecoder } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The WebAssembly builds of Skia and PDFium decode UTF-16, which Expo's TextDecoder cannot.
Object.assign(globalThis, { TextDecoder });

// Tests wait for real rendering, printing and OCR.
configure({ asyncUtilTimeout: 30_000 });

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
