import type { Size } from '../lib/geometry';
import type { FileUri } from './files';

export type ConversionOptions = {
  /** On Android, JPEG turns transparency black. */
  format: 'jpeg' | 'png';
  /** A larger image is shrunk to about this many pixels. */
  maxPixels: number;
};

export type ConvertedPhoto = Size & { uri: FileUri };

/** The phone's own image decoders, which work off the JavaScript thread and also read HEIC. */
export interface PhotoConverter {
  /** Saves an upright copy without metadata in the cache. */
  convert(uri: FileUri, options: ConversionOptions): Promise<ConvertedPhoto>;
}
