import type { ConversionOptions } from '../../src/device/photoConverter';
import type { Size } from '../../src/lib/geometry';
import { createNodePhotoConverter } from '../node/photoConverter';
import { createChromiumPrinter } from '../node/printer';
import type { Profile } from './profile';

type Call = (profile: Profile, input: never) => Promise<unknown>;
type Transfer = { from: string; to: string };

/** What a browser cannot do for itself, done by the stand-ins that the tests use. */
export const calls = {
  copy: ({ files, toFileUri }, { from, to }: Transfer) => files.copy(toFileUri(from), toFileUri(to)),
  move: ({ files, toFileUri }, { from, to }: Transfer) => files.move(toFileUri(from), toFileUri(to)),
  remove: ({ files, toFileUri }, url: string) => files.remove(toFileUri(url)),
  list: ({ files, toFileUri }, url: string) => files.list(toFileUri(url)),
  sizeOf: ({ files, toFileUri }, url: string) => files.sizeOf(toFileUri(url)),
  freeBytes: ({ files }) => files.freeBytes(),

  async convert({ files, toFileUri, toUrl }, input: { uri: string; options: ConversionOptions }) {
    const photo = await createNodePhotoConverter(files).convert(toFileUri(input.uri), input.options);
    return { ...photo, uri: toUrl(photo.uri) };
  },

  async print({ files, toUrl }, input: { html: string; sheet: Size }) {
    const printer = createChromiumPrinter(files);
    return toUrl(await printer.printToFile(input.html, input.sheet).finally(printer.close));
  },
} satisfies Record<string, Call>;

export type Calls = typeof calls;
