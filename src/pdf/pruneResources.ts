import { decodePDFRawStream, PDFName, PDFRawStream, type PDFDict, type PDFPage } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

import { annotationsOf, picturesOf } from './annotations';
import { dictAt, itemsAt, valueAt, valuesIn } from './pdfFile';

/** The kinds of resource that can hold another page's pictures or words. */
const PRUNED_KINDS = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState'];

/** A small compressed stream can unpack to more than a phone can hold. */
const MAX_CONTENT_BYTES = 16_000_000;

const NAME = /\/[^\0\t\n\f\r /[\]()<>{}%]*/g;

/**
 * Leaves a page only the resources that it draws. Many PDFs give every page one list of all their pictures,
 * so a copied page would otherwise bring the other pages' pictures along.
 */
export function pruneResources(page: PDFPage): void {
  const seen = new Set<PDFDict>();
  prune(page.node, itemsAt(page.node, 'Contents'), page.node.Resources(), seen);
  for (const picture of annotationsOf(page).flatMap(picturesOf)) {
    prune(picture.dict, [picture], dictAt(picture.dict, 'Resources'), seen);
  }
}

function prune(
  owner: PDFDict,
  contents: unknown[],
  resources: PDFDict | undefined,
  seen: Set<PDFDict>,
): void {
  if (!resources || seen.has(owner)) return;
  seen.add(owner);
  const usedNames = namesIn(contents);
  if (!usedNames) return;

  // Other pages may share these dictionaries, so only copies are changed.
  const pruned = resources.clone();
  for (const kind of PRUNED_KINDS) {
    const entries = dictAt(resources, kind)?.clone();
    if (!entries) continue;
    for (const name of entries.keys()) if (!usedNames.has(name)) entries.delete(name);
    pruned.set(PDFName.of(kind), entries);
  }

  const drawings = nestedDrawings(pruned);
  for (const drawing of drawings) {
    prune(drawing.dict, [drawing], dictAt(drawing.dict, 'Resources') ?? resources, seen);
  }
  // A drawing that is still without a list of its own draws from its owner's.
  if (drawings.every(({ dict }) => dict.has(PDFName.Resources))) owner.set(PDFName.Resources, pruned);
}

function nestedDrawings(resources: PDFDict): PDFRawStream[] {
  return [...valuesIn(dictAt(resources, 'XObject')), ...valuesIn(dictAt(resources, 'Pattern'))]
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => valueAt(dict, 'Subtype') !== PDFName.of('Image'));
}

/** Null when a stream cannot be read: then any resource may be in use. */
function namesIn(streams: unknown[]): Set<PDFName> | null {
  const texts = streams.map(readStream);
  if (texts.includes(null)) return null;
  const written = new Set(texts.join('\n').match(NAME));
  return new Set([...written].map(parseName));
}

function readStream(stream: unknown): string | null {
  // pdf-lib does not undo the predictors that `DecodeParms` can name.
  if (!(stream instanceof PDFRawStream) || valueAt(stream.dict, 'DecodeParms')) return null;
  try {
    const bytes = new Uint8Array(decodePDFRawStream(stream).getBytes(MAX_CONTENT_BYTES));
    return bytes.length < MAX_CONTENT_BYTES ? strFromU8(bytes, true) : null;
  } catch {
    return null;
  }
}

function parseName(written: string): PDFName {
  // pdf-lib reads an escape such as `#2f` only in capitals.
  return PDFName.of(written.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}
