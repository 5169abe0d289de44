import { captureRef } from 'react-native-view-shot';

import type { ViewShot } from '../../src/device/viewShot';
import { saveToCache } from './files';

export const browserViewShot: ViewShot = {
  async capture(view, pixels) {
    const image = await fetch(await captureRef(view, { ...pixels, format: 'jpg', result: 'data-uri' }));
    return saveToCache(await image.blob(), 'ViewShot', 'jpg');
  },
};
