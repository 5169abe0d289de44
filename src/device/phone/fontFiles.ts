import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../../data/fonts';
import type { FontFiles } from '../fontFiles';

export const phoneFontFiles: FontFiles = {
  async locate(name) {
    // On Android a font sits inside the APK, and this copies it out. Nothing is fetched in a release.
    const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
    return asset.localUri ?? asset.uri;
  },
};
