import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { dictAt, dictsAt, itemsAt, valueAt } from './pdfFile';

/** A link that leads to a page of its own PDF. */
type InnerLink = {
  annotation: PDFDict;
  pageRef: PDFObject;
  /** The spot and the zoom to show there. */
  view: PDFObject[];
};

type NamedPlace = [name: string | undefined, place: PDFObject | undefined];

export function findInnerLinks(pdf: PDFDocument, annotations: PDFDict[]): InnerLink[] {
  let namedPlaces: Map<string | undefined, PDFObject | undefined> | undefined;

  return annotations.flatMap((annotation) => {
    let place = valueAt(annotation, 'Dest') ?? placeOfAction(dictAt(annotation, 'A'));
    const name = nameOf(place);
    if (name !== undefined) {
      namedPlaces ??= new Map(listNamedPlaces(pdf));
      place = namedPlaces.get(name);
    }
    if (place instanceof PDFDict) place = valueAt(place, 'D');
    if (!(place instanceof PDFArray)) return [];
    const [pageRef, ...view] = place.asArray();
    return [{ annotation, pageRef, view }];
  });
}

function placeOfAction(action: PDFDict | undefined): PDFObject | undefined {
  return valueAt(action, 'S') === PDFName.of('GoTo') ? valueAt(action, 'D') : undefined;
}

/** Older PDFs list their named places in a dictionary, and newer ones in a tree. */
function listNamedPlaces({ catalog, context }: PDFDocument): NamedPlace[] {
  const entries = dictAt(catalog, 'Dests')?.entries() ?? [];
  const listed = entries.map(([name, place]): NamedPlace => [nameOf(name), context.lookup(place)]);
  return [...listed, ...readTree(dictAt(dictAt(catalog, 'Names'), 'Dests'))];
}

function readTree(node: PDFDict | undefined): NamedPlace[] {
  const namesAndPlaces = itemsAt(node, 'Names');
  const places = dictsAt(node, 'Kids').flatMap(readTree);
  for (let index = 0; index < namesAndPlaces.length; index += 2) {
    places.push([nameOf(namesAndPlaces[index]), namesAndPlaces[index + 1]]);
  }
  return places;
}

function nameOf(object: PDFObject | undefined): string | undefined {
  const isText = object instanceof PDFName || object instanceof PDFString || object instanceof PDFHexString;
  return isText ? object.decodeText() : undefined;
}
