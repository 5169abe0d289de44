import type { View } from 'react-native';

import type { Size } from '../lib/geometry';
import type { FileUri } from './files';

export interface ViewShot {
  /**
   * Saves what a view shows as a JPEG of `pixels` in the cache. The view needs `collapsable={false}` and an
   * opaque background. Lay it out at `pixels / PixelRatio.get()` points, because iOS does not scale it.
   */
  capture(view: View, pixels: Size): Promise<FileUri>;
}
