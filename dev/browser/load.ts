import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { Half } from '../half';
import { HELPER_URL } from './helper';
import './page.css';

export async function load(): Promise<Half> {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { browserDevice } = await import('./device');
  return { device: browserDevice, serverUrl: `${HELPER_URL}/server` };
}
