import path from 'node:path';

import type { FileUri } from '../../src/device/files';
import type { SharedFileType, Sharing } from '../../src/device/sharing';
import { Gate } from './gate';
import type { TestDisk } from './testDisk';
import type { TestFile } from './testPhotos';

/** Refuses whatever either phone would refuse. */
export class TestSharing implements Sharing {
  /** The files handed to the share sheet, and those saved to a folder. */
  readonly shared: TestFile[] = [];
  readonly saved: TestFile[] = [];
  private readonly gate = new Gate();
  private isSheetOpen = false;

  constructor(private readonly disk: TestDisk) {}

  /** Keeps the next share sheet open, until the returned function is called. */
  hold = this.gate.hold;

  share = async (uri: FileUri, type: SharedFileType) => {
    if (this.isSheetOpen) throw new Error('Android opens one share sheet at a time.');
    this.isSheetOpen = true;
    try {
      this.shared.push(await this.receive(uri, type));
      await this.gate.opened;
    } finally {
      this.isSheetOpen = false;
    }
  };

  saveToFolder = async (uri: FileUri, type: SharedFileType) => {
    this.saved.push(await this.receive(uri, type));
    return true;
  };

  private async receive(uri: FileUri, type: SharedFileType): Promise<TestFile> {
    const { files } = this.disk;
    const isOwn = [files.libraryUri(''), files.cacheUri('')].some((folder) => uri.startsWith(`${folder}/`));
    if (!isOwn) throw new Error(`Only the app’s own files can be shared: ${uri}`);
    if (!uri.endsWith(`.${type}`)) throw new Error(`An iPhone tells a file’s type by its name: ${uri}`);
    return { name: decodeURIComponent(path.basename(uri)), bytes: await files.read(uri) };
  }
}
