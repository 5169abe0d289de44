import sharp from 'sharp';

export type TestFile = { name: string; bytes: Uint8Array };

/** A small photo of one colour. Tests tell photos apart by their width or their colour. */
export async function plainPhoto({ width = 60, height = 80, color = 'white', name = 'photo.jpg' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return { name, bytes: new Uint8Array(await image.jpeg().toBuffer()) };
}
