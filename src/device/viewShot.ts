import type { View } from 'react-native';

import type { Size } from '../lib/geometry';
import type { FileUri } from './files';

export interface ViewShot {
  /**
   * Saves what a view shows as a JPEG of `pixels` in the cache. The view needs `collapsable={false}` and an
   * opaque background. Only the pixels that it was drawn with are sharp, so lay it out at about
   * `pixels / PixelRatio.get()` points.
   */
  capture(view: View, pixels: Size): Promise<FileUri>;
}
