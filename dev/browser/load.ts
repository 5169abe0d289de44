import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { LogBox } from 'react-native';

import type { Half } from '../half';
import { HELPER_URL } from './helper';

// A browser has no hardware back button, and reports each listener for one as an error.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

export async function load(): Promise<Half> {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { browserDevice } = await import('./device');
  return { device: browserDevice, serverUrl: `${HELPER_URL}/server` };
}
