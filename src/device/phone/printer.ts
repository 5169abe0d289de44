import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export const phonePrinter: Printer = {
  async printToFile(html, { width, height }) {
    // Without `textZoom`, Android prints text at the size that the user chose for the screen.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
