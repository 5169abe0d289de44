import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile, Pickers } from '../pickers';

const CLAIMED_TYPES = {
  pdf: ['application/pdf'],
  // A zip that has been through Windows, mail or a messenger arrives under any of these.
  zip: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
};

/** These are the system's own pickers, which need no permission. */
export const phonePickers: Pickers = {
  async pickImages(limit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return toPickedFiles(result);
  },

  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedFiles(result) : [];
  },

  async pickFile(type) {
    const { assets } = await getDocumentAsync({ type: CLAIMED_TYPES[type], copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
  },
};

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({ uri, name: fileName ?? `Image ${index + 1}` }));
}
