import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { unusedName } from '../../lib/unusedName';
import type { Sharing } from '../sharing';
import { phoneFiles } from './files';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const phoneSharing: Sharing = {
  async share(uri, type) {
    // Android would open the sheet even for a file that it has cleared from the cache.
    if (!new File(uri).exists) throw new Error('There is no file to share.');
    await shareAsync(uri, TYPES[type]);
  },

  async saveToFolder(uri) {
    const folder = await pickFolder();
    if (!folder) return false;

    const file = new File(uri);
    const takenNames = folder.list().map(({ name }) => name);
    await copyAs(file, folder, unusedName(file.name, takenNames));
    return true;
  },
};

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The two platforms give this error different codes, but the same words.
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

/** Android copies into a chosen folder only under the file's own name, so another name takes a detour. */
async function copyAs(file: File, folder: Directory, name: string): Promise<void> {
  if (name === file.name) return file.copy(folder);

  const renamed = phoneFiles.cacheUri(`DocumentPicker/${name}`);
  try {
    await phoneFiles.copy(file.uri, renamed);
    await new File(renamed).copy(folder);
  } finally {
    await phoneFiles.remove(renamed);
  }
}
