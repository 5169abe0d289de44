import type { ViewShot } from '../../src/device/viewShot';
import { readBlob, saveToCache } from './files';

/** Only PDF pages are captured, and here such a page is one picture. */
export const browserViewShot: ViewShot = {
  async capture(view, { width, height }) {
    const [{ src }] = (view as unknown as HTMLElement).getElementsByTagName('img');
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(await createImageBitmap(await readBlob(src)), 0, 0, width, height);
    return saveToCache(await canvas.convertToBlob({ type: 'image/jpeg' }), 'ViewShot', 'jpg');
  },
};
