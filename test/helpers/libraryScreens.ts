import { fireEvent, screen } from '@testing-library/react-native';

import type { Document, ImagePage } from '../../src/app/documents/records';
import { openApp, tap } from './openApp';
import { addDocument } from './testDocuments';
import { TestPhone } from './testPhone';

type DocumentOptions = Parameters<typeof addDocument>[1];

/** Opens the app on a library of these documents. */
export async function openLibrary(...contents: DocumentOptions[]) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const documents: Document[] = [];
  for (const options of contents) documents.push(await addDocument(store, options));
  await openApp(phone);
  return { phone, documents };
}

/** Opens the app, and in it the page grid of a document. */
export async function openPageGrid(options: DocumentOptions = {}) {
  const { phone, documents } = await openLibrary(options);
  await tap(documents[0].title);
  await screen.findByLabelText('Page 1');
  return { phone, document: documents[0] };
}

export async function takePhotos(count: number) {
  for (let shot = 0; shot < count; shot++) await tap('Take photo');
  await screen.findByRole('button', { name: 'Done', disabled: false });
}

/** The grid's pictures in order, each given as the number that its page has in `document`. */
export function shownOrder(document: Document) {
  return screen.getAllByRole('button', { name: /^Page \d+$/ }).map((cell) => {
    const [picture] = cell.queryAll((node) => 'source' in node.props);
    const source = JSON.stringify(picture.props.source);
    return document.pages.findIndex((page) => source.includes((page as ImagePage).thumbnailUri)) + 1;
  });
}

/** Jest lays nothing out, so this is only the end of a drag. Playwright makes a whole one. */
export async function dropPage({ pages }: Document, from: number, to: number) {
  const indexToKey = pages.map(({ id }) => id);
  const [key] = indexToKey.splice(from - 1, 1);
  indexToKey.splice(to - 1, 0, key);
  const keyToIndex = Object.fromEntries(indexToKey.map((id, index) => [id, index]));

  const drop = { key, fromIndex: from - 1, toIndex: to - 1, indexToKey, keyToIndex };
  await fireEvent(screen.getByLabelText(`Page ${from}`), 'dragEnd', drop);
}
