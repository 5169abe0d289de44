import type { FileUri } from './files';

export type SharedFileType = 'pdf' | 'zip';

/** The receiver sees a file under the last part of its address. */
export interface Sharing {
  /** Opens the share sheet, one at a time, and resolves when it closes. Cancelling looks the same as sharing. */
  share(uri: FileUri, type: SharedFileType): Promise<void>;
  /** Copies the file into a folder that the user chooses. False when the user cancels. */
  saveToFolder(uri: FileUri, type: SharedFileType): Promise<boolean>;
}
