import sharp from 'sharp';

import { NO_EDITS, type PageEdits } from '../../src/imaging/edits';
import { renderPage } from '../../src/imaging/renderPage';
import type { Point, Rect } from '../../src/lib/geometry';
import { TestPhone } from './testPhone';
import type { TestFile } from './testPhotos';

type Color = [red: number, green: number, blue: number, alpha: number];

export const isWhite = (color: Color) => Math.min(...color) > 235;
export const isDark = ([red, green, blue, alpha]: Color) => Math.max(red, green, blue) < 128 && alpha > 128;
export const isBlue = ([red, , blue]: Color) => blue - red > 128;

/** A photo of SVG shapes on white. */
export async function drawnPhoto(width: number, height: number, shapes = ''): Promise<TestFile> {
  const svg = Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`);
  const jpeg = await sharp(svg).flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer();
  return { name: 'photo.jpg', bytes: new Uint8Array(jpeg) };
}

/** Decodes an image without Skia. Places on it are in fractions of its size. */
export async function lookAt(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  function pixel(column: number, row: number): Color {
    const at = (row * width + column) * 4;
    return [data[at], data[at + 1], data[at + 2], data[at + 3]];
  }

  /** The box around every pixel of a colour, or null when there is none. */
  function boundsOf(matches: (color: Color) => boolean): Rect | null {
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        if (!matches(pixel(column, row))) continue;
        [left, top] = [Math.min(left, column), Math.min(top, row)];
        [right, bottom] = [Math.max(right, column + 1), row + 1];
      }
    }
    if (right === 0) return null;
    return { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height };
  }

  const colorAt = ({ x, y }: Point) => pixel(Math.floor(x * width), Math.floor(y * height));
  return { width, height, colorAt, boundsOf };
}

export async function lookAtStored({ disk }: TestPhone, uri: string) {
  return lookAt(await disk.files.read(disk.files.libraryUri(uri)));
}

export async function renderPhoto(photo: TestFile, edits: Partial<PageEdits>, phone = new TestPhone()) {
  const tools = await phone.createServices();
  const sourceUri = tools.files.cacheUri(tools.system.newId());
  await tools.files.write(sourceUri, photo.bytes);
  const rendered = await renderPage(tools, {
    sourceUri,
    edits: { ...NO_EDITS, ...edits },
    signatureUris: {},
  });
  return { ...rendered, ...(await lookAt(rendered.image.bytes)) };
}

/** Matches a rectangle whose place and size are within 0.5% of the page of these. */
export function rectNear({ x, y, w, h }: Rect) {
  return {
    x: expect.closeTo(x, 2),
    y: expect.closeTo(y, 2),
    w: expect.closeTo(w, 2),
    h: expect.closeTo(h, 2),
  };
}
