import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewShot } from '../viewShot';

export const phoneViewShot: ViewShot = {
  async capture(view, { width, height }) {
    // iOS takes the size in points, and Android in pixels.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const jpeg = await captureRef(view, {
      width: width / scale,
      height: height / scale,
      format: 'jpg',
      quality: 0.95,
      // The default way of drawing gives iOS a blank image of a view that is larger than the screen.
      useRenderInContext: true,
      // Its own file would land outside the cache on iOS.
      result: 'base64',
    });

    const file = new File(Paths.cache, 'ViewShot', `${randomUUID()}.jpg`);
    file.create({ intermediates: true });
    file.write(jpeg, { encoding: 'base64' });
    return file.uri;
  },
};
