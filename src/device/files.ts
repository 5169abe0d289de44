/** An absolute `file://` address. Never stored: on iOS the app's folder moves with each update. */
export type FileUri = string;

export interface FileReader {
  /** Up to `length` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's files. Whatever makes a file also makes its folders, and refuses a name that is taken: a write
 * is not atomic, so a new version always gets a new name.
 */
export interface Files {
  /** The address of a path in the app's own folder, which is kept until the user deletes it. */
  libraryUri(path: string): FileUri;
  /** The address of a path in the cache, which the system may empty while the app is closed. */
  cacheUri(path: string): FileUri;
  read(uri: FileUri): Promise<Uint8Array>;
  readBase64(uri: FileUri): Promise<string>;
  write(uri: FileUri, bytes: Uint8Array): Promise<void>;
  openReader(uri: FileUri): Promise<FileReader>;
  openWriter(uri: FileUri): Promise<FileWriter>;
  copy(from: FileUri, to: FileUri): Promise<void>;
  move(from: FileUri, to: FileUri): Promise<void>;
  /** Removes a file, or a folder with all that is in it. A missing one is no failure. */
  remove(uri: FileUri): Promise<void>;
  /** The names in a folder; none for a missing folder. */
  list(folder: FileUri): Promise<string[]>;
  /** A file's size in bytes, or null for a missing file. */
  sizeOf(uri: FileUri): Promise<number | null>;
  freeBytes(): Promise<number>;
}
