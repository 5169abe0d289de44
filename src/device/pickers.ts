import type { FileUri } from './files';

/** A copy, in the cache, of a file that the user chose. Whoever asked for it moves or removes it. */
export type PickedFile = { uri: FileUri; name: string };

export interface Pickers {
  /** The images in order of selection; none when the user cancels. `limit` is at least 1. */
  pickImages(limit: number): Promise<PickedFile[]>;
  /** The images chosen in a picker that outlived the app, which only happens on Android. */
  takePendingImages(): Promise<PickedFile[]>;
  /** Null when the user cancels. The type is only what the file's provider claims. */
  pickFile(type: 'pdf' | 'zip'): Promise<PickedFile | null>;
}
