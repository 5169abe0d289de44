import { pathToFileURL } from 'node:url';

import type { FontFiles } from '../../src/device/fontFiles';

const PACKAGE_OF_FAMILY: Record<string, string> = {
  PlusJakartaSans: '@expo-google-fonts/plus-jakarta-sans',
  NotoSansArabic: '@expo-google-fonts/noto-sans-arabic',
  NotoSansDevanagari: '@expo-google-fonts/noto-sans-devanagari',
};

export const nodeFontFiles: FontFiles = {
  async locate(name) {
    const [family, weight] = name.split('_');
    return pathToFileURL(require.resolve(`${PACKAGE_OF_FAMILY[family]}/${weight}/${name}.ttf`)).href;
  },
};
