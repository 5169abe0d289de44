import type { FileUri } from '../../src/device/files';
import type { Sharing } from '../../src/device/sharing';
import { readBlob } from './files';

export const browserSharing: Sharing = {
  share: download,

  async saveToFolder(uri) {
    await download(uri);
    return true;
  },
};

async function download(uri: FileUri): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  URL.revokeObjectURL(link.href);
}
