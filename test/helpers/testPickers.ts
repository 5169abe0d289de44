import { randomUUID } from 'node:crypto';

import type { Pickers } from '../../src/device/pickers';
import type { TestDisk } from './testDisk';
import type { TestFile } from './testPhotos';

/** Each picker hands over, once, what the test has put ready. With nothing ready, the user cancels. */
export class TestPickers implements Pickers {
  photos: TestFile[] = [];
  file: TestFile | null = null;
  /** Chosen in a picker that outlived the app. */
  pendingPhotos: TestFile[] = [];
  isRefused = false;
  /** The most photos that the gallery was last allowed to give. */
  lastLimit = 0;

  constructor(private readonly disk: TestDisk) {}

  pickImages = async (limit: number) => {
    if (limit < 1) throw new Error('A limit of 0 would mean no limit.');
    this.lastLimit = limit;
    return this.copyToCache('ImagePicker', this.photos.splice(0));
  };

  takePendingImages = () => this.copyToCache('ImagePicker', this.pendingPhotos.splice(0));

  pickFile = async () => {
    const [picked] = await this.copyToCache('DocumentPicker', this.file ? [this.file] : []);
    this.file = null;
    return picked ?? null;
  };

  private async copyToCache(folder: string, chosen: TestFile[]) {
    if (this.isRefused) throw new Error('Permission denied');
    const { files } = this.disk;
    return Promise.all(
      chosen.map(async ({ name, bytes }) => {
        const uri = files.cacheUri(`${folder}/${randomUUID()}`);
        await files.write(uri, bytes);
        return { uri, name };
      }),
    );
  }
}
